import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { useLayoutEffect } from 'react'
import { useColorScheme } from 'react-native'
import { FONTS, PALETTES } from '@/config/theme.config'

/** Gives the preview's style sheets the app's colours and fonts. */
export const useThemeVariables = (): void => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold })

  useLayoutEffect(() => {
    const { style } = document.documentElement
    const { tones, ...colours } = PALETTES[scheme]
    style.colorScheme = scheme
    Object.entries(colours).forEach(([name, colour]) => style.setProperty(`--${name}`, colour))
    Object.entries(FONTS).forEach(([name, family]) => style.setProperty(`--${name}`, `${family}, sans-serif`))
  }, [scheme])
}
