import { zoneInputSchema } from '@baylet/types'
import type * as z from '@baylet/zod'
import type { UseFormReturn } from 'react-hook-form'
import { t } from '@/lang/i18n'
import type { Position } from '@/types/map'

const POSITION = { lat: true, lng: true } as const

/** The contract's zone, with its position as one field that is empty until a pin is dropped. */
export const zoneFormSchema = zoneInputSchema
  .omit(POSITION)
  .required()
  .extend({
    pin: zoneInputSchema
      .pick(POSITION)
      .nullable()
      .refine(Boolean, { error: () => t('zoneForm.pinNeeded') }),
  })
  .transform(({ pin, ...rest }) => ({ ...rest, ...(pin as Position) }))

export type ZoneFormState = UseFormReturn<z.input<typeof zoneFormSchema>, unknown, z.output<typeof zoneFormSchema>>
