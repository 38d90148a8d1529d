import { promisify } from 'node:util'
import { MAX_PHOTO_BYTES } from '@baylet/types'
import express from 'express'
import multer from 'multer'
import type { Visit } from '../call'
import { invalidField, Refusal } from '../refusal'

const limit = '100kb'

const parsers = {
  // Whatever the Content-Type says: there are no cookies, so a page on another site gains nothing by it.
  json: promisify(express.json({ limit, type: () => true })),
  form: promisify(express.urlencoded({ limit })),
  photo: promisify(
    multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 } }).single('photo'),
  ),
}

export const readBody = async ({ request, response }: Visit, format: 'json' | 'form'): Promise<unknown> => {
  await parsers[format](request, response).catch((error) => {
    throw error.status === 413 ? new Refusal('body_too_large') : invalidField('body', 'invalid')
  })
  return request.body ?? {}
}

export const readUpload = async ({ request, response }: Visit): Promise<Buffer> => {
  await parsers.photo(request, response).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal('photo_too_large', { field: 'photo' })
      : invalidField('photo', 'invalid')
  })
  if (!request.file) {
    throw invalidField('photo', 'required')
  }
  return request.file.buffer
}
