import { createReadStream } from 'node:fs'
import { SetupError } from '../../setupError'
import type { AddressRow } from '../addressRow'
import type { ColumnNames } from './columns'
import { csvRows } from './csv'
import { geoJsonRows } from './geoJson'

export type FileOptions = ColumnNames & { encoding: string }

/** A CSV row can start with a {GUID}. */
const JSON_LINE = /^[ \t[\x1E]*\{\s*"/m

const causeOf = (error: NodeJS.ErrnoException, encoding: string): string =>
  ({
    ENOENT: 'There is no such file.',
    EISDIR: 'It is a folder.',
    EACCES: 'You are not allowed to read it.',
    ERR_ENCODING_INVALID_ENCODED_DATA: `It is not ${encoding.toUpperCase()} text. Unpack it if it is compressed, or name its encoding, such as --encoding windows-1252 or --encoding utf-16le.`,
  })[error.code ?? ''] ?? error.message

const textOf = async function* (
  file: string,
  encoding: string,
  onRead: (bytes: number) => void,
): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true })
    for await (const bytes of createReadStream(file)) {
      onRead(bytes.length)
      yield decoder.decode(bytes, { stream: true })
    }
    yield decoder.decode()
  } catch (error) {
    throw new SetupError(causeOf(error as NodeJS.ErrnoException, encoding))
  }
}

/** Streams the rows of a CSV or line-delimited GeoJSON file. Throws a SetupError if the file cannot be read. */
export const readAddressFile = async function* (
  file: string,
  { encoding, ...names }: FileOptions,
  onRead: (bytes: number) => void = () => {},
): AsyncGenerator<AddressRow | AddressRow[]> {
  const chunks = textOf(file, encoding, onRead)
  try {
    const start: string = (await chunks.next()).value
    if (!start.trim()) {
      throw new SetupError('It is empty.')
    }
    const whole = async function* (): AsyncGenerator<string> {
      yield start
      yield* chunks
    }
    yield* (JSON_LINE.test(start) ? geoJsonRows : csvRows)(start, whole(), names)
  } finally {
    await chunks.return(undefined)
  }
}
