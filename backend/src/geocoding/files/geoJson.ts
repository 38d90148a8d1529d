import { createInterface } from 'node:readline'
import { Readable } from 'node:stream'
import { LRUCache } from 'lru-cache'
import * as z from 'zod'
import { SetupError } from '../../setupError'
import { ADDRESS_FIELDS, type AddressRow } from '../addressRow'
import { type ColumnNames, type Layout, layoutOf, listFields, rowOf } from './columns'

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.array(z.unknown()).nullish() }).nullish(),
})

const featureIn = (text: string, line: number): z.output<typeof featureSchema> => {
  try {
    return featureSchema.parse(JSON.parse(text))
  } catch (error) {
    const fault = error instanceof SyntaxError ? `valid JSON (${error.message})` : 'a GeoJSON feature'
    throw new SetupError(`Line ${line} is not ${fault}. Each line must hold one whole feature.`)
  }
}

export const geoJsonRows = async function* (
  start: string,
  text: AsyncIterable<string>,
  names: ColumnNames,
): AsyncGenerator<AddressRow> {
  if (/"type"\s*:\s*"FeatureCollection"/.test(start)) {
    throw new SetupError("It is one FeatureCollection. Write it as one feature a line: jq -c '.features[]' FILE")
  }
  const layouts = new LRUCache<string, Layout>({ max: 1000, memoMethod: (keys) => layoutOf(JSON.parse(keys), names) })
  let unseen = ADDRESS_FIELDS.filter((field) => names[field])
  let line = 0
  for await (const raw of createInterface({ input: Readable.from(text), crlfDelay: Infinity })) {
    line++
    // RFC 8142 starts each line with a record separator.
    const json = raw.replace('\x1E', '').trim()
    if (json) {
      const { properties, geometry } = featureIn(json, line)
      const [lng, lat] = (geometry?.coordinates ?? []).map(String)
      const layout = layouts.memo(JSON.stringify(Object.keys(properties ?? {})))
      unseen = unseen.filter((field) => layout[field].includes(-1))
      const row = rowOf(Object.values(properties ?? {}), layout, line)
      if (!geometry) {
        yield row
      } else {
        yield geometry.type === 'Point' ? { ...row, lat, lng } : { line, fault: 'a geometry that is not a point' }
      }
    }
  }
  if (unseen.length > 0) {
    throw new SetupError(`No feature has a property for: ${listFields(unseen, names)}.`)
  }
}
