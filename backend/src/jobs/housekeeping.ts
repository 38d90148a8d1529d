import { END_HORIZON, START_GRACE, toIso } from '@baylet/rules'
import * as RateLimit from '../models/account/RateLimit'
import * as Session from '../models/account/Session'
import * as Claim from '../models/booking/Claim'
import * as Block from '../models/hosting/Block'
import * as RequestKey from '../models/RequestKey'
import type { Runtime } from '../runtime'

export const removeStaleRows = async ({ db, clock }: Runtime): Promise<void> => {
  const now = clock()
  await Claim.removePast(db, toIso(now - START_GRACE))
  await Block.removeEnded(db, toIso(now - END_HORIZON))
  await RequestKey.removeOlder(db, { than: toIso(now - END_HORIZON) })
  await Session.removeExpired(db, toIso(now))
  await RateLimit.removeExpired(db)
}
