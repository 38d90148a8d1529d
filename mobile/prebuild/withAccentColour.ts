import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins'
import { PALETTES } from '../config/theme.config'

const { Colors, Styles } = AndroidConfig
const name = 'colorAccent'

/** Android's date and time dialogs and its text cursor are otherwise teal. */
export const withAccentColour: ConfigPlugin = (config) => {
  const byDay = withAndroidColors(config, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: PALETTES.light.accent }),
  }))
  const byNight = withAndroidColorsNight(byDay, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name, value: PALETTES.dark.accent }),
  }))
  return withAndroidStyles(byNight, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    }),
  }))
}
