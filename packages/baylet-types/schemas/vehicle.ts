import * as z from '@baylet/zod'
import { problem } from '../problems'
import { clearable, id, instant, line, storable } from './fields'

/** Upper case, in any script, without spaces or punctuation. */
export const normalizePlate = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')

const plate = storable
  .max(60)
  .overwrite(normalizePlate)
  .refine((value) => /^.{2,10}$/u.test(value), problem('plate'))

export const vehicleInputSchema = z.object({ plate, make: clearable(line(0, 40)), colour: clearable(line(0, 30)) })

export const vehicleSchema = z.object({
  id,
  userId: id,
  plate: z.string(),
  make: z.string().nullable(),
  colour: z.string().nullable(),
  createdAt: instant,
})
export type Vehicle = z.output<typeof vehicleSchema>
