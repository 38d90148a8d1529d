import type { Place } from '@baylet/types'
import * as Address from '../models/address/Address'
import * as Gazetteer from '../models/address/Gazetteer'
import type { Database } from '../models/database'
import { chordOf } from '../models/sphere'
import type { Geocoder, Position } from './Geocoder'
import { labelOf } from './labels'
import { findHouses } from './matching/houses'
import { byScore, type Match, matchesOf } from './matching/ranking'
import { enoughNearby, exactQuery, looseQuery, readingsOf, type Term, termsOf } from './matching/readings'
import { shortenings } from './matching/shortenings'
import { withCorrections } from './matching/typos'

const CLOSE_METRES = 150
const MIN_SHORTLIST = 24
const SAME_STREET_DEGREES = 0.01

const findMatches = async (db: Database, terms: Term[], near: Position | null, limit: number): Promise<Match[]> => {
  const readings = readingsOf(terms)
  const entries = await Gazetteer.matching(db, {
    loose: looseQuery(readings),
    exact: exactQuery(readings),
    enoughNearby: enoughNearby(readings),
    lat: near?.lat ?? null,
    lng: near?.lng ?? null,
    limit: Math.max(limit, MIN_SHORTLIST),
  })
  return entries.flatMap((entry) => matchesOf(entry, readings))
}

/** Takes the words as typed, then with typos mended, then with some left out, until something matches. */
const findLeniently = async (
  db: Database,
  terms: Term[],
  find: (terms: Term[]) => Promise<Match[]>,
): Promise<Match[]> => {
  let matches = await find(terms)
  if (matches.length > 0) {
    return matches
  }
  const corrected = await withCorrections(db, terms)
  if (corrected.some((term) => term.corrections.length > 0)) {
    matches = await find(corrected)
  }
  for (const kept of shortenings(corrected)) {
    if (matches.length > 0) {
      break
    }
    matches = (await find(kept)).filter((match) => match.named)
  }
  return matches
}

/** The same street as a better match, from rows that lacked its town or postcode. */
const repeats = ({ entry, house }: Match, better: Match): boolean =>
  entry === better.entry ||
  (entry.street.toLowerCase() === better.entry.street.toLowerCase() &&
    ['', better.house?.number].includes(house?.number ?? '') &&
    ['', better.entry.city].includes(entry.city) &&
    ['', better.entry.postcode].includes(entry.postcode) &&
    Math.hypot(entry.lat - better.entry.lat, entry.lng - better.entry.lng) < SAME_STREET_DEGREES)

const bestPlaces = (matches: Match[], limit: number): Place[] => {
  const byLabel = new Map<string, Match>()
  for (const match of matches.toSorted(byScore)) {
    if (byLabel.size === limit) {
      break
    }
    const label = labelOf({ ...match.entry, number: match.house?.number })
    if (!byLabel.has(label) && ![...byLabel.values()].some((better) => repeats(match, better))) {
      byLabel.set(label, match)
    }
  }
  return [...byLabel].map(([label, { entry, house }]) => ({
    label,
    lat: (house ?? entry).lat,
    lng: (house ?? entry).lng,
  }))
}

export const createAddressTable = (db: Database): Geocoder => ({
  search: async (text, near, limit) => {
    const terms = termsOf(text)
    if (terms.length === 0) {
      return []
    }
    const matches = await findLeniently(db, terms, (kept) => findMatches(db, kept, near, limit))
    return bestPlaces(await findHouses(db, matches), limit)
  },

  reverse: async ({ lat, lng }) => {
    const address = await Address.nearest(db, { lat, lng, maxChord: chordOf(CLOSE_METRES) })
    return address ? { label: labelOf(address), lat: address.lat, lng: address.lng } : null
  },
})
