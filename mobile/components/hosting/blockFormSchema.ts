import { atLocal, localClock, shiftDate, spanOf } from '@baylet/rules'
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

/**
 * A weekly block is sent as its times on one day: the latest on which the clocks skip neither. An end at or before the
 * start falls on the next day.
 */
const exampleOf = (from: string, to: string, date: string, timeZone: string): Body<'blockSpot'> => {
  const start = atLocal(date, from, timeZone)
  const end = atLocal(shiftDate(date, Number(to <= from)), to, timeZone)
  return localClock(start, timeZone) === from && localClock(end, timeZone) === to
    ? spanOf({ start, end })
    : exampleOf(from, to, shiftDate(date, -1), timeZone)
}

export const blockFormSchema = (today: string, timeZone: string): z.ZodType<Body<'blockSpot'>, TypedBlock> =>
  z
    .custom<TypedBlock>()
    .refine(({ weekly, weekdays }) => !weekly || weekdays.length > 0, {
      path: ['weekdays'],
      error: () => t('blocks.chooseDay'),
    })
    .transform(({ weekly, startAt, endAt, weekdays, from, to }): Body<'blockSpot'> =>
      weekly ? { weekdays, ...exampleOf(from, to, today, timeZone) } : { startAt, endAt },
    )
    .pipe(blockInputSchema)
