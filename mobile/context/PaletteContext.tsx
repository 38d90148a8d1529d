import { createContext, type ReactNode, use } from 'react'
import { useColorScheme } from 'react-native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, ThemeProvider } from 'react-native-paper'
import { FONTS, type Palette, PALETTES, RADII } from '@/config/theme.config'

const PaletteContext = createContext(PALETTES.light)

export const usePalette = (): Palette => use(PaletteContext)

export const useIsDark = (): boolean => usePalette() === PALETTES.dark

const paperTheme = (base: MD3Theme, palette: Palette): MD3Theme => ({
  ...base,
  roundness: RADII.control,
  fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
  colors: {
    ...base.colors,
    primary: palette.accent,
    error: palette.error,
    outline: palette.outline,
    background: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.muted,
  },
})

const PAPER_THEMES = { light: paperTheme(MD3LightTheme, PALETTES.light), dark: paperTheme(MD3DarkTheme, PALETTES.dark) }

export const PaletteProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <ThemeProvider theme={PAPER_THEMES[scheme]}>{children}</ThemeProvider>
    </PaletteContext>
  )
}
