import type { Session } from '@baylet/types'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import ErrorBoundary from '@/components/layout/ErrorBoundary'
import { AdaptersContext } from '@/context/AdaptersContext'
import { AuthProvider } from '@/context/AuthContext'
import { PaletteProvider } from '@/context/PaletteContext'
import { PreferencesProvider } from '@/context/PreferencesContext'
import { SearchProvider } from '@/context/SearchContext'
import { onLocale } from '@/lang/i18n'
import Navigator from '@/navigation/Navigator'
import { connect } from '@/services/apiClient'
import * as CacheService from '@/services/CacheService'
import * as ClockService from '@/services/ClockService'
import * as PreferenceService from '@/services/PreferenceService'
import { queryClient } from '@/services/queryClient'
import * as SessionService from '@/services/SessionService'
import type { Adapters } from '@/types/adapters'

void SplashScreen.preventAutoHideAsync()

interface Restored {
  session: Session | null
  preferences: PreferenceService.Preferences
}

/** Reads what the phone has kept. Nothing here waits for the network. */
const restore = async ({ apiUrl, secureStore, loadLocale }: Adapters): Promise<Restored> => {
  connect(apiUrl)
  onLocale(loadLocale)
  const [session, preferences] = await Promise.all([
    SessionService.restore(secureStore),
    PreferenceService.restore(),
    CacheService.restore(),
    ClockService.restore(),
  ])
  if (!session) {
    CacheService.forgetAccount()
  }
  return { session, preferences }
}

/** The adapters are read once. `children` are drawn inside the providers. */
const App = ({ children, ...given }: Adapters & { children?: ReactNode }): ReactNode => {
  const [adapters] = useState(given)
  const [restored, setRestored] = useState<Restored>()
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialIcons.font,
  })
  useEffect(() => void restore(adapters).then(setRestored), [adapters])

  if (!restored || !(fontsLoaded || fontError)) {
    return null
  }
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <PaletteProvider>
              <PreferencesProvider restored={restored.preferences}>
                <AuthProvider restored={restored.session}>
                  <SearchProvider>
                    <ErrorBoundary>
                      <Navigator>{children}</Navigator>
                    </ErrorBoundary>
                  </SearchProvider>
                </AuthProvider>
              </PreferencesProvider>
            </PaletteProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default App
