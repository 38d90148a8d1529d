import { atLocal, shiftDate, toIso } from '@baylet/rules'
import { blockInputSchema, type Body } from '@baylet/types'
import * as z from '@baylet/zod'
import { t } from '@/lang/i18n'

interface TypedBlock {
  weekly: boolean
  startAt: string
  endAt: string
  weekdays: number[]
  from: string
  to: string
}

/** A weekly block is sent as its times on one day. An end at or before the start falls on the next. */
export const blockFormSchema = (today: string, timeZone: string): z.ZodType<Body<'blockSpot'>, TypedBlock> =>
  z
    .custom<TypedBlock>()
    .refine(({ weekly, weekdays }) => !weekly || weekdays.length > 0, {
      path: ['weekdays'],
      error: () => t('blocks.chooseDay'),
    })
    .transform(({ weekly, startAt, endAt, weekdays, from, to }): Body<'blockSpot'> => {
      const on = (date: string, clock: string): string => toIso(atLocal(date, clock, timeZone))
      return weekly
        ? { weekdays, startAt: on(today, from), endAt: on(shiftDate(today, Number(to <= from)), to) }
        : { startAt, endAt }
    })
    .pipe(blockInputSchema)
