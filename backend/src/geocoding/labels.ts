import type { LabelStyle } from '../models/tables/addresses'

interface Parts {
  number?: string
  street: string
  city: string
  postcode: string
  style: LabelStyle
}

const FRENCH_ZONES = /^Europe\/(Paris|Monaco|Luxembourg)$/
const CONTINENTAL_ZONES =
  /^(Europe\/(?!London|Dublin|Gibraltar|Guernsey|Isle_of_Man|Jersey|Malta)|Atlantic\/(Canary|Madeira|Azores)|America\/(Argentina|Bogota|Caracas|Lima|Mexico_City|Monterrey|Montevideo|Santiago|Sao_Paulo))/

/** Address files name no country, but the time zone of a point tells enough. */
export const labelStyleOf = (timeZone: string): LabelStyle => {
  if (FRENCH_ZONES.test(timeZone)) {
    return 'french'
  }
  return CONTINENTAL_ZONES.test(timeZone) ? 'continental' : 'english'
}

export const labelOf = ({ number, street, city, postcode, style }: Parts): string =>
  [
    style === 'continental' ? [street, number] : [number, street],
    style === 'english' ? [city, postcode] : [postcode, city],
  ]
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ')

const upper = (text: string): string => text.toUpperCase()
const lower = (text: string): string => text.toLowerCase()

/** A name that is all in one case gets ordinary capitals. Any other is left as its source wrote it. */
export const readable = (name: string): string =>
  name !== upper(name) && name !== lower(name)
    ? name
    : lower(name)
        .replace(/(?<=^|[^\p{L}\p{M}\p{N}'’]|(?:^|[ -])(?:[dlo]['’]|mc))\p{L}/gu, upper)
        .replace(/(?<=^| )([NS][ew]|Us|X{0,2}(i[ixv]|iii|vi{0,3})|Xx?i?)(?= |$)/gi, upper)
        .replace(/(?<=[ -])(De L[ao]s|De La|De|Del|Des|Du|Der|Of|The|Sur|En)(?=[ -]\S{3})|(?<= )[DL](?=['’])/g, lower)
