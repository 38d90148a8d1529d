import { found } from '@baylet/backend/src/refusal'
import { fields } from '@baylet/types'
import express from 'express'
import type { DevBackend } from '../backend/devBackend'
import { readSign } from './signs'
import { TILE_FOLDER } from './tileFolder'

/** What the browser preview needs beside the API: map tiles, the QR decoder, and the sign that stands at a spot. */
export const mountPreviewRoutes = ({ router, runtime }: Pick<DevBackend, 'router' | 'runtime'>): void => {
  router.use('/dev/assets/tiles', express.static(TILE_FOLDER, { maxAge: '1d' }))

  router.get('/dev/assets/zxing_reader.wasm', (_request, response) =>
    response.sendFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), { dotfiles: 'allow' }),
  )

  router.get('/dev/spots/:id/sign', async (request, response) =>
    response.json(await readSign(runtime, found(fields.id.safeParse(request.params.id).data))),
  )
}
