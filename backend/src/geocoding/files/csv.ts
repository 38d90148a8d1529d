import { pipeline } from 'node:stream'
import { CsvError, type Options, parse } from 'csv-parse'
import { parse as parseAll } from 'csv-parse/sync'
import { SetupError } from '../../setupError'
import { ADDRESS_FIELDS, type AddressField, type AddressRow } from '../addressRow'
import { type ColumnNames, type Layout, layoutOf, listFields, rowOf } from './columns'

interface Header {
  delimiter: string
  line: number
  cells: string[]
  layout: Layout
  missing: AddressField[]
}

const DELIMITERS = [',', ';', '\t', '|']
const MAX_ROWS_TO_HEADER = 20
const BATCH = 50
const OPTIONAL: AddressField[] = ['city', 'postcode']

const DIALECT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // An unclosed quote would otherwise take the rest of the file into memory.
  max_record_size: 1_000_000,
}

const headersIn = (start: string, delimiter: string, names: ColumnNames): Header[] =>
  parseAll(start, { ...DIALECT, delimiter, to: MAX_ROWS_TO_HEADER, skip_records_with_error: true }).map((cells, at) => {
    const layout = layoutOf(cells, names)
    const missing = ADDRESS_FIELDS.filter((field) =>
      names[field] === undefined ? layout[field].length === 0 && !OPTIONAL.includes(field) : layout[field].includes(-1),
    )
    return { delimiter, line: at + 1, cells, layout, missing }
  })

/** The header is the first row that has the columns, under whichever delimiter shows them. */
const findHeader = (start: string, names: ColumnNames): Header => {
  const [best] = DELIMITERS.flatMap((delimiter) => headersIn(start, delimiter, names)).sort(
    (one, other) => one.missing.length - other.missing.length || other.cells.length - one.cells.length,
  )
  if (!best) {
    throw new SetupError('It has no header row.')
  }
  if (best.missing.length > 0) {
    throw new SetupError(
      [
        `It has no column for: ${listFields(best.missing, names)}.`,
        `Its columns are: ${JSON.stringify(best.cells).slice(1, -1).slice(0, 1000)}`,
        `Name the right ones with ${best.missing.map((field) => `--${field} COLUMN`).join(' ')}.`,
      ].join('\n'),
    )
  }
  return best
}

export const csvRows = async function* (
  start: string,
  text: AsyncIterable<string>,
  names: ColumnNames,
): AsyncGenerator<AddressRow[]> {
  const header = findHeader(start, names)
  const rows: AddressRow[] = []
  let line = 0
  try {
    // An error of either stream reaches the loop through the parser.
    const records: AsyncIterable<string[]> = pipeline(
      text,
      parse({ ...DIALECT, delimiter: header.delimiter }),
      () => {},
    )
    for await (const cells of records) {
      if (++line > header.line && cells.some((cell) => cell.trim())) {
        const shifted = cells.slice(header.cells.length).some((cell) => cell.trim())
        rows.push(shifted ? { line, fault: 'more cells than the header has' } : rowOf(cells, header.layout, line))
      }
      if (rows.length === BATCH) {
        yield rows.splice(0)
      }
    }
    yield rows
  } catch (error) {
    throw error instanceof CsvError ? new SetupError(`It is not valid CSV. ${error.message}.`) : error
  }
}
