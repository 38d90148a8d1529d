import type { Handler } from '../call'
import * as Deployment from '../models/Deployment'

export const health: Handler<'health'> = async ({ db, settings }) => {
  await Deployment.ping(db)
  return { status: 'ok', currency: settings.CURRENCY }
}
