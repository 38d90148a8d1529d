import { memoize } from '@baylet/rules'
import { StyleSheet, type TextStyle } from 'react-native'

/** For the parts that a screen has dozens of: a registered style is worked out once, an inline one at every draw. */
export const registered = <Value extends string | number, Style extends TextStyle>(
  styleOf: (value: Value) => Style,
): ((value: Value) => Style) => memoize((value: Value) => StyleSheet.create({ style: styleOf(value) }).style)

export const inked = registered((color: string) => ({ color }))
export const filled = registered((backgroundColor: string) => ({ backgroundColor }))
export const edged = registered((borderColor: string) => ({ borderColor }))
export const tall = registered((height: number) => ({ height }))
export const spaced = registered((gap: number) => ({ gap }))
