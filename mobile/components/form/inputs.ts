import { decimalsOf, parseMoney, toMajor } from '@baylet/rules'
import { MAX_PRICE, problem } from '@baylet/types'
import * as z from '@baylet/zod'

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const
export const NAME_INPUT = { autoComplete: 'name', autoCapitalize: 'words' } as const
export const MAILED_CODE_INPUT = { inputMode: 'numeric', autoComplete: 'one-time-code' } as const
export const UPPER_CASE_INPUT = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const
export const MONEY_INPUT = { inputMode: 'decimal' } as const

const readPrice = (typed: string, currency: string, context: z.RefinementCtx): number => {
  const amount = parseMoney(typed, currency)
  if (typeof amount === 'number' && amount <= MAX_PRICE) {
    return amount
  }
  const fault =
    typeof amount === 'number'
      ? problem('tooHigh', toMajor(MAX_PRICE, currency))
      : problem(amount, decimalsOf(currency))
  context.addIssue({ code: 'custom', ...fault })
  return z.NEVER
}

/** Typed in major units, parsed to minor ones. */
export const typedPrice = (currency: string): z.ZodType<number, string> =>
  z.string().transform((typed, context) => readPrice(typed, currency, context))

export const optionalTypedPrice = (currency: string): z.ZodType<number | undefined, string> =>
  z.string().transform((typed, context) => (typed.trim() ? readPrice(typed, currency, context) : undefined))
