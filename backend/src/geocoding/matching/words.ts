import { searchText } from '@baylet/rules'
import { meaningsOf } from './abbreviations'

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ß: 'ss' }
const WHOLE_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')
const COMPOUND = /^(.{3,})(strasse|gasse|platz|allee|weg|straat)$/
const ORDINAL = /^(\d+)(?:st|nd|rd|th|er|eme)$/
const NUMBER_DIGITS = 8

/** Runs of letters and digits, in lower case and without accents. PostgreSQL refuses very long ones. */
export const wordsOf = (text: string): string[] =>
  searchText(text)
    .replace(WHOLE_LETTER, (letter) => PLAIN_LETTERS[letter])
    .match(/[\p{L}\p{N}]{1,100}/gu) ?? []

const partsOf = (word: string): string[] => (COMPOUND.exec(word) ?? ORDINAL.exec(word))?.slice(1) ?? []

/** O'Farrell, La Salle, Potsdamer Straße and SW1A 1AA are also typed as one word. */
const joins = (first: string, second: string): boolean =>
  /^([dlo]|la|le|de|mc)$/.test(first) ||
  /^str(asse)?$/.test(second) ||
  (/^\d?[a-z]{2}$/.test(second) && /\d[a-z]?$/.test(first))

/** For each word of a name, the ways in which it may be typed. */
export const formsOf = (name: string): string[][] => {
  const words = wordsOf(name)
  const withoutUmlauts = wordsOf(name.replace(/[äöü]/gi, '$&e'))
  const joined = (at: number): string[] =>
    words[at] && words[at + 1] && joins(words[at], words[at + 1]) ? meaningsOf(words[at] + words[at + 1]) : []
  return words.map((word, at) => {
    const meanings = [...meaningsOf(word), ...meaningsOf(withoutUmlauts[at])]
    return [...new Set([...meanings, ...meanings.flatMap(partsOf), ...joined(at - 1), ...joined(at)])]
  })
}

/** The same for "22 A" and "22a", and padded so that 9 sorts before 10. */
export const numberKeyOf = (number: string): string =>
  /^\d+$/.test(number)
    ? number.padStart(NUMBER_DIGITS, '0')
    : wordsOf(number)
        .map((word) => word.replace(/\d+/g, (digits) => digits.padStart(NUMBER_DIGITS, '0')))
        .join('')

/** How far apart two house numbers are, letters aside. NaN if one does not start with a digit. */
export const numberGap = (key: string, otherKey: string): number =>
  Math.abs(parseInt(key.slice(0, NUMBER_DIGITS), 10) - parseInt(otherKey.slice(0, NUMBER_DIGITS), 10))
