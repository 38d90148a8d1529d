/** Each word in full, then its short forms. */
const STREET_KINDS = [
  'allee all',
  'alley aly',
  'avenida av avda',
  'avenue av ave',
  'boulevard bd bl bld blvd boul bvd',
  'calle c cl',
  'carretera ctra',
  'chemin ch che',
  'circle ci cir',
  'close cl',
  'common cm cmn',
  'court ct',
  'crescent cres',
  'drive dr',
  'expressway expy',
  'highway hwy',
  'impasse imp',
  'lane la ln',
  'loop lp',
  'parkway pkwy pw',
  'paseo po',
  'place pl',
  'platz pl',
  'plaza pl plz pz pza',
  'road rd',
  'route rte',
  'rue r',
  'square sq',
  'strasse str',
  'street st str',
  'terrace te ter terr',
  'trail trl',
  'way wy',
]

const OTHER_WORDS = [
  'north n',
  'south s',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
  'docteur dr',
  'doctor dr',
  'faubourg fbg',
  'fort ft',
  'mount mt',
  'saint st',
  'sainte ste',
  'sankt st',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
  'seventh 7th',
  'eighth 8th',
  'ninth 9th',
  'tenth 10th',
  'premier 1er ier',
]

const fullForms = new Map<string, string[]>()
for (const [full, ...shortForms] of [...STREET_KINDS, ...OTHER_WORDS].map((line) => line.split(' '))) {
  for (const short of shortForms) {
    fullForms.set(short, [...(fullForms.get(short) ?? []), full])
  }
}

const streetKinds = new Set(STREET_KINDS.flatMap((line) => line.split(' ')))

export const isStreetKind = (word: string): boolean => streetKinds.has(word)

export const startsStreetKind = (word: string): boolean =>
  isStreetKind(word) || STREET_KINDS.some((line) => line.startsWith(word))

/** The word, and all that it may be short for. */
export const meaningsOf = (word: string): string[] => [
  word,
  ...(fullForms.get(word) ?? (word.endsWith('str') ? [`${word}asse`] : [])),
]
