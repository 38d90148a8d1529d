import { toIso } from '@baylet/rules'
import { fillPath, routes, type Spot as SpotReply } from '@baylet/types'
import { nanoid } from 'nanoid'
import type { Call, Handler } from '../../call'
import * as Photo from '../../models/listing/Photo'
import * as Spot from '../../models/listing/Spot'
import { transaction } from '../../models/transaction'
import { owned } from '../../refusal'
import { reencode } from './reencode'
import { withOwnSpot } from './spots'

/** `upload` is a file in a temporary folder. */
export const storePhoto = async (call: Call<'putPhoto'>, upload: string): Promise<SpotReply> => {
  // A buffer of sharp's would swell the memory of one of its threads, which the allocator does not give back.
  const output = `${upload}.jpg`
  await reencode(upload, output)
  // Not `withOwnSpot`, which sends its statements together: this connection is not pipelined.
  return transaction(call.copyDb, async (tx) => {
    await Spot.lock(tx, { ids: [call.params.id] })
    const { id } = owned(await Spot.readTerms(tx, call.params), call.userId)
    const version = nanoid()
    await Photo.put(tx, { spotId: id, version }, output)
    const photoUrl = `${fillPath(routes.readPhoto.path, { id })}?v=${version}`
    return (await Spot.update(tx, [id], { photoUrl, updatedAt: toIso(call.now) }))[0]
  })
}

export const removePhoto: Handler<'removePhoto'> = (call) =>
  withOwnSpot(call, async (tx, { id }) => {
    await Photo.remove(tx, id)
    await Spot.update(tx, [id], { photoUrl: null, updatedAt: toIso(call.now) })
  })
