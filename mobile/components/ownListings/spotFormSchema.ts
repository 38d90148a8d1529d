import { labelRange } from '@baylet/rules'
import { MAX_SPOTS_AT_ONCE, problem, type Spot, spotInputSchema } from '@baylet/types'
import * as z from '@baylet/zod'
import { typedPrice } from '@/components/form/inputs'

type Shared = Pick<Spot, 'zoneId' | 'label' | 'type' | 'size' | 'active'> & {
  /** `label` is then the first of a numbered row. */
  several: boolean
  lastLabel: string
  /** `stored` is the server's, kept as it is; `picked` is on the phone, yet to be uploaded. */
  photo: { stored: string | null; picked: string | null }
}

export type TypedSpot = Shared & Record<'pricePerHour' | 'pricePerDay', string>
export type ParsedSpot = Shared & Pick<Spot, 'pricePerHour' | 'pricePerDay'>

export const spotFormSchema = (currency: string): z.ZodType<ParsedSpot, TypedSpot> =>
  spotInputSchema
    .required()
    .extend({
      pricePerHour: typedPrice(currency),
      pricePerDay: typedPrice(currency),
      several: z.boolean(),
      lastLabel: z.string(),
      photo: z.custom<Shared['photo']>(),
    })
    .superRefine(({ several, label, lastLabel }, context) => {
      const labels = several && labelRange(label, lastLabel)
      if (typeof labels === 'string') {
        context.addIssue({ code: 'custom', path: ['lastLabel'], ...problem(labels, MAX_SPOTS_AT_ONCE) })
      }
    })
