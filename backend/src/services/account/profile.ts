import type { Handler } from '../../call'
import * as User from '../../models/account/User'
import * as CopiedFacts from '../../models/booking/CopiedFacts'
import * as Job from '../../models/Job'
import { transaction } from '../../models/transaction'
import { found } from '../../refusal'
import type { Runtime } from '../../runtime'

/** A new name shows everywhere at once. Hosts can search by it once a job has copied it to the driver's bookings. */
export const editMe: Handler<'editMe'> = ({ db, userId, body }) =>
  transaction(db, async (tx) => {
    if (body.displayName) {
      await Job.add(tx, 'copy_driver_name', { id: userId })
    }
    return found(await User.update(tx, userId, body))
  })

export const copyDriverName = ({ db }: Runtime, userId: string): Promise<void> =>
  transaction(db, async (tx) => {
    await User.lock(tx, { id: userId })
    await CopiedFacts.followDriverName(tx, userId)
  })
