import { memoize } from '@baylet/rules'
import { StyleSheet } from 'react-native'

// For the parts that a screen has dozens of: a registered style is worked out once, an inline one at every draw.
export const inked = memoize((color: string) => StyleSheet.create({ style: { color } }).style)
export const filled = memoize((backgroundColor: string) => StyleSheet.create({ style: { backgroundColor } }).style)
export const edged = memoize((borderColor: string) => StyleSheet.create({ style: { borderColor } }).style)
export const spaced = memoize((gap: number) => StyleSheet.create({ style: { gap } }).style)
