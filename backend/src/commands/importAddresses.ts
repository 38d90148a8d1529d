import { stat } from 'node:fs/promises'
import path from 'node:path'
import { Presets, SingleBar } from 'cli-progress'
import { Command } from 'commander'
import { readDatabaseUrl } from '../config/settings.config'
import { type FileOptions, readAddressFile } from '../geocoding/files/addressFile'
import { loadAddresses } from '../geocoding/loadAddresses'
import { describeImport } from '../geocoding/report'
import { SetupError } from '../setupError'
import { onDatabase, runCommand } from './command'

const importFile = async (
  typed: string,
  { replace, ...options }: FileOptions & { replace?: boolean },
): Promise<string> => {
  // npm runs scripts in the project's root, and keeps the folder where the command was typed in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '', typed)
  const { size } = await stat(file).catch(() => ({ size: 0 }))
  const bar = new SingleBar(
    { format: '{bar} {percentage}% read{next}', clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  )
  let read = 0
  const rows = readAddressFile(file, options, (bytes) => {
    read += bytes
    bar.update(read, { next: read === size ? ', saving and indexing…' : '' })
  })
  bar.start(size, 0, { next: '' })
  try {
    return describeImport(await loadAddresses(readDatabaseUrl(process.env), rows, { replace }))
  } catch (error) {
    throw error instanceof SetupError
      ? new SetupError(`Cannot import ${file}\n${error.message}\nNo address was changed.`)
      : error
  } finally {
    bar.stop()
  }
}

runCommand(
  new Command('npm run addresses:import --')
    .description('Adds the addresses of a file to the database at DATABASE_URL.')
    .argument('<file>', 'CSV or line-delimited GeoJSON; the OpenAddresses layouts need no options')
    .option('--number <columns>', 'the house number; columns are joined, as in --number numero,rep')
    .option('--street <columns>', "the street's name")
    .option('--city <columns>', 'the town')
    .option('--postcode <columns>', 'the postcode')
    .option('--lat <column>', 'the latitude, in WGS 84 degrees')
    .option('--lng <column>', 'the longitude')
    .option('--encoding <name>', "the file's encoding, such as windows-1252", 'utf-8')
    .option('--replace', 'remove every address that was imported before')
    .showHelpAfterError()
    .action((file, options) => onDatabase(() => importFile(file, options))),
)
