import { MAX_SPOTS_AT_ONCE } from '@baylet/types'

/** Sorts bytewise into natural order (B2 before B10). Two labels share a key only if they differ in case alone. */
export const labelKey = (label: string): string => {
  const folded = label.toUpperCase().toLowerCase()
  const byLength = folded.replace(/0*(\d+)/g, (_run, digits: string) => String(digits.length).padStart(2, '0') + digits)
  return `${byLength}\u0001${folded}`
}

const LAST_NUMBER = /^(.*?)(\d{1,9})(\D*)$/

/** B1 to B80; B01 to B12 keeps its zeros. */
export const labelRange = (first: string, last: string): string[] | 'labelRange' | 'tooMany' => {
  const [, prefix, from, suffix] = LAST_NUMBER.exec(first.trim()) ?? []
  const [, lastPrefix, to, lastSuffix] = LAST_NUMBER.exec(last.trim()) ?? []
  const count = Number(to) - Number(from) + 1
  if (!(count >= 1) || labelKey(prefix) !== labelKey(lastPrefix) || labelKey(suffix) !== labelKey(lastSuffix)) {
    return 'labelRange'
  }
  if (count > MAX_SPOTS_AT_ONCE) {
    return 'tooMany'
  }
  return Array.from(
    { length: count },
    (_slot, index) => prefix + String(Number(from) + index).padStart(from.length, '0') + suffix,
  )
}
