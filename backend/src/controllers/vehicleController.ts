import { toIso } from '@baylet/rules'
import type { Handler } from '../call'
import * as Vehicle from '../models/account/Vehicle'
import { found } from '../refusal'

export const listVehicles: Handler<'listVehicles'> = ({ db, userId, query }) => Vehicle.listOwn(db, userId, query)

export const addVehicle: Handler<'addVehicle'> = ({ db, userId, body, now }) =>
  Vehicle.insert(db, { ...body, userId, createdAt: toIso(now) })

export const editVehicle: Handler<'editVehicle'> = async ({ db, userId, params, body }) =>
  found(await Vehicle.updateOwn(db, params.id, userId, body))
