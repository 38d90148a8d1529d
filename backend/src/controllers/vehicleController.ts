import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import * as Vehicle from '../models/account/Vehicle'

export const listVehicles: Handler<'listVehicles'> = ({ db, userId, query }) => Vehicle.listOwn(db, userId, query)

export const addVehicle: Handler<'addVehicle'> = ({ db, userId, body, now }) =>
  Vehicle.insert(db, { ...body, userId, createdAt: toIso(now) })
