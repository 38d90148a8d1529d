import { formatMoney } from '@baylet/rules'
import { fields } from '@baylet/types'
import { Command, InvalidArgumentError } from 'commander'
import * as Session from '../models/account/Session'
import * as User from '../models/account/User'
import type { Database } from '../models/database'
import * as Report from '../models/listing/Report'
import * as Zone from '../models/listing/Zone'
import { transaction } from '../models/transaction'
import { refundBooking } from '../services/money/refundBooking'
import { SetupError } from '../setupError'
import { onDatabase, runCommand } from './command'

const MAX_REPORTS = 500

const readId = (text: string): string => {
  const { data } = fields.id.safeParse(text.trim())
  if (!data) {
    throw new InvalidArgumentError('An id is a UUID.')
  }
  return data
}

const existing = <Thing>(thing: Thing | undefined, what: string): Thing => {
  if (!thing) {
    throw new SetupError(`There is no ${what}.`)
  }
  return thing
}

/** As JSON, so that what users typed cannot steer the terminal. */
const quoted = (value: unknown): string => JSON.stringify(value).replace(/[\u007F-\u009F]/g, '?')

const listReports = async (db: Database): Promise<string> =>
  (await Report.listOpen(db, MAX_REPORTS)).map(quoted).join('\n') || 'No open reports.'

const setHidden = (db: Database, id: string, hidden: boolean): Promise<string> =>
  transaction(db, async (tx) => {
    const { ownerId } = existing(await Zone.readOwner(tx, { id }), `zone ${id}`)
    const host = await User.lock(tx, { id: ownerId })
    if (!hidden && host?.suspended) {
      throw new SetupError('Its host is suspended. Reinstate them first.')
    }
    const zone = existing(await Zone.update(tx, id, { hiddenBy: hidden ? 'operator' : null }), `zone ${id}`)
    return `${quoted(zone.name)} is ${hidden ? 'hidden. The bookings that it has still stand' : 'shown'}.`
  })

const setSuspended = (db: Database, email: string, suspended: boolean): Promise<string> =>
  transaction(db, async (tx) => {
    const { user } = existing(await User.readLogin(tx, 'email', email.trim().toLowerCase()), `user ${email}`)
    await User.update(tx, user.id, { suspended })
    await Zone.setSuspended(tx, user.id, suspended)
    if (suspended) {
      await Session.removeAllOf(tx, user.id)
    }
    return `${quoted(user.email)} ${suspended ? 'is signed out and suspended, and their zones are hidden' : 'can sign in again'}.`
  })

const refund = async (db: Database, id: string): Promise<string> => {
  const { booking, amount } = existing(await refundBooking(db, id, Date.now()), `booking ${id}`)
  const money = (minor: number): string => formatMoney(minor, booking.currency, 'en')
  const queued = amount > 0 ? `A refund of ${money(amount)} is queued.` : 'There is nothing more to refund.'
  const outcome =
    booking.paymentMethod === 'cash' ? `It is a cash booking: the host holds ${money(booking.cashReceived)}.` : queued
  return `The booking is ${booking.status.replace('_', ' ')}. ${outcome}`
}

const program = new Command('npm run operator --').description('Looks after the Baylet database at DATABASE_URL.')

const define = (
  name: string,
  argument: string,
  description: string,
  work: (db: Database, value: string) => Promise<string>,
): void => {
  program
    .command(name)
    .description(description)
    .argument(`<${argument}>`, undefined, argument === 'email' ? String : readId)
    .action((value: string) => onDatabase((db) => work(db, value)))
}

program
  .command('migrate')
  .description('apply the migrations')
  .action(() => onDatabase(async () => 'The database is up to date.'))
program
  .command('reports')
  .description('list the reports of zones that are still shown')
  .action(() => onDatabase(listReports))
define(
  'dismiss',
  'zone-id',
  "delete a zone's reports",
  async (db, id) => `Reports deleted: ${await Report.dismiss(db, id)}.`,
)
define('hide-zone', 'zone-id', 'take a zone out of search and booking', (db, id) => setHidden(db, id, true))
define('show-zone', 'zone-id', 'undo hide-zone', (db, id) => setHidden(db, id, false))
define('suspend', 'email', 'sign a user out, keep them out, and hide their zones', (db, email) =>
  setSuspended(db, email, true),
)
define('reinstate', 'email', 'undo suspend', (db, email) => setSuspended(db, email, false))
define('refund', 'booking-id', 'refund its wallet payments, and cancel it unless it was checked in', refund)

runCommand(program)
