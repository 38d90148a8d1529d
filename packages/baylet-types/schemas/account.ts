import * as z from '@baylet/zod'
import { problem } from '../problems'
import { clearable, id, instant, LANGUAGES, line, storable } from './fields'

export const MAILED_CODE_LENGTH = 8

const email = storable
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: /^[^\s@",;:<>()[\]\\]+@[^\s@",;:<>()[\]\\.]+(\.[^\s@",;:<>()[\]\\.]+)+$/ }))
const newPassword = storable.min(8).max(1000)
const knownPassword = storable.min(1).max(1000)
const displayName = line(1, 60)

const mailedCode = z
  .string()
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .refine((value) => /^\d+$/.test(value) && value.length === MAILED_CODE_LENGTH, problem('mailedCode'))

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  createdAt: instant,
  pushToken: z.string().nullable(),
  language: z.enum(LANGUAGES),
  emailConfirmed: z.boolean(),
  mailEnabled: z.boolean(),
})
export type User = z.output<typeof userSchema>

export const sessionSchema = z.object({ accessToken: z.string(), user: userSchema })
export type Session = z.output<typeof sessionSchema>

export const signUpSchema = z.object({ email, password: newPassword, displayName: line(0, 60).optional() })
export const signInSchema = z.object({ email, password: knownPassword })

export const profileSchema = z
  .object({ displayName, language: z.enum(LANGUAGES), mailEnabled: z.boolean(), pushToken: clearable(line(0, 4096)) })
  .partial()

export const passwordChangeSchema = z.object({ currentPassword: knownPassword, newPassword })
export const codeRequestSchema = z.object({ email })
export const passwordResetSchema = z.object({ email, code: mailedCode, password: newPassword })
export const emailConfirmationSchema = z.object({ code: mailedCode })
export const deletionByCodeSchema = z.object({ email, code: mailedCode })
