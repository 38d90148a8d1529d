import type { Handler } from '../call'
import * as Vehicle from '../models/account/Vehicle'

export const listVehicles: Handler<'listVehicles'> = ({ db, userId, query }) => Vehicle.listOwn(db, userId, query)
