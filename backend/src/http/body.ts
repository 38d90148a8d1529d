import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { MAX_PHOTO_BYTES } from '@baylet/types'
import express from 'express'
import multer from 'multer'
import type { Visit } from '../call'
import { invalidField, Refusal } from '../refusal'

const limit = '100kb'
const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 }

const parsers = {
  // Whatever the Content-Type says: there are no cookies, so a page on another site gains nothing by it.
  json: promisify(express.json({ limit, type: () => true })),
  form: promisify(express.urlencoded({ limit })),
}

export const readBody = async ({ request, response }: Visit, format: 'json' | 'form'): Promise<unknown> => {
  await parsers[format](request, response).catch((error) => {
    throw error.status === 413 ? new Refusal('body_too_large') : invalidField('body', 'invalid')
  })
  return request.body ?? {}
}

const saveUpload = async ({ request, response }: Visit, folder: string): Promise<string> => {
  // multer would wait for ever for a request that has already been cut off.
  if (request.destroyed) {
    throw invalidField('photo', 'required')
  }
  const parser = promisify(multer({ dest: folder, limits: UPLOAD_LIMITS }).single('photo'))
  await parser(request, response).catch((error) => {
    // A full disk is not the sender's fault.
    if (error.syscall) {
      throw error
    }
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal('photo_too_large', { field: 'photo' })
      : invalidField('photo', 'invalid')
  })
  if (!request.file) {
    throw invalidField('photo', 'required')
  }
  return request.file.path
}

/** Uploads wait on disk. Each has a private folder, which is removed with whatever `work` has put in it. */
export const withUpload = async <Result>(visit: Visit, work: (file: string) => Promise<Result>): Promise<Result> => {
  const folder = await mkdtemp(path.join(tmpdir(), 'baylet-upload-'))
  try {
    return await work(await saveUpload(visit, folder))
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}
