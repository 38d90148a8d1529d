import { createContext, type ReactNode, use } from 'react'
import { useColorScheme } from 'react-native'
import { type Palette, PALETTES } from '@/config/theme.config'

const PaletteContext = createContext(PALETTES.light)

export const usePalette = (): Palette => use(PaletteContext)

export const useIsDark = (): boolean => usePalette() === PALETTES.dark

export const PaletteProvider = ({ children }: { children: ReactNode }): ReactNode => (
  <PaletteContext value={useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light}>{children}</PaletteContext>
)
