import type { RouteName } from '@baylet/types'
import type { Handler } from '../call'
import * as accountController from '../controllers/accountController'
import * as authController from '../controllers/authController'
import * as availabilityController from '../controllers/availabilityController'
import * as bookingController from '../controllers/bookingController'
import * as deletionPageController from '../controllers/deletionPageController'
import * as healthController from '../controllers/healthController'
import * as hostingController from '../controllers/hostingController'
import * as inboxController from '../controllers/inboxController'
import * as searchController from '../controllers/searchController'
import * as spotController from '../controllers/spotController'
import * as vehicleController from '../controllers/vehicleController'
import * as zoneController from '../controllers/zoneController'
import { editMe } from '../services/account/profile'
import { addVehicle, editVehicle, removeVehicle } from '../services/account/vehicles'
import { checkIn, checkOut } from '../services/booking/attend'
import { cancel, cancelAsHost, cancelRest } from '../services/booking/cancel'
import { changeVehicle } from '../services/booking/changeVehicle'
import { dropExtension, extend } from '../services/booking/extend'
import { reserve } from '../services/booking/reserve'
import { previewSeries, reserveSeries } from '../services/booking/series'
import { acceptTakenRefund, reportSpotTaken } from '../services/booking/spotTaken'
import { blockSpot, blockZone, removeBlock, removeBlockDate } from '../services/hosting/blocks'
import { readTimeline } from '../services/hosting/timeline'
import { removePhoto } from '../services/listing/photos'
import { addSpot, addSpots, editSpot, editSpots, removeSpot } from '../services/listing/spots'
import { addZone, editZone, removeZone } from '../services/listing/zones'
import { markCash } from '../services/money/cash'
import { readEarnings } from '../services/money/earnings'
import { reportPayment } from '../services/money/reportPayment'

/** By route name. A route that one service answers whole has no controller. */
export const handlers: { [Name in RouteName]: Handler<Name> } = {
  ...accountController,
  ...authController,
  ...availabilityController,
  ...bookingController,
  ...deletionPageController,
  ...healthController,
  ...hostingController,
  ...inboxController,
  ...searchController,
  ...spotController,
  ...vehicleController,
  ...zoneController,
  acceptTakenRefund,
  addSpot,
  addSpots,
  addVehicle,
  addZone,
  blockSpot,
  blockZone,
  cancel,
  cancelAsHost,
  cancelRest,
  changeVehicle,
  checkIn,
  checkOut,
  dropExtension,
  editMe,
  editSpot,
  editSpots,
  editVehicle,
  editZone,
  extend,
  markCash,
  previewSeries,
  readEarnings,
  readTimeline,
  removeBlock,
  removeBlockDate,
  removePhoto,
  removeSpot,
  removeVehicle,
  removeZone,
  reportPayment,
  reportSpotTaken,
  reserve,
  reserveSeries,
}
