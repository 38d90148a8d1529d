import * as z from '@baylet/zod'
import type { ReactNode } from 'react'
import Segments from '@/components/choice/Segments'
import FieldNote from '@/components/form/FieldNote'
import { MONEY_INPUT, optionalTypedPrice } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import FormSheet from '@/components/overlay/FormSheet'
import Row from '@/components/ui/Row'
import { useField, useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

interface BatchEditSheetProps {
  ids: string[]
  currency: string
  onDone(): void
  onClose(): void
}

const BatchEditSheet = ({ ids, currency, onDone, onClose }: BatchEditSheetProps): ReactNode => {
  const schema = z.object({
    pricePerHour: optionalTypedPrice(currency),
    pricePerDay: optionalTypedPrice(currency),
    active: z.boolean().nullable(),
  })
  const form = useSchemaForm(schema, { pricePerHour: '', pricePerDay: '', active: null })
  const save = useAction(
    ({ active, ...prices }: z.output<typeof schema>) =>
      call('editSpots', { body: { ids, ...prices, active: active ?? undefined } }),
    { form, toast: t('common.saved'), onDone },
  )
  const states = [
    { value: null, label: t('spots.unchanged') },
    { value: true, label: t('spots.active') },
    { value: false, label: t('spots.inactive') },
  ]
  return (
    <FormSheet
      title={t('spots.change', { count: ids.length })}
      changed={form.formState.isDirty}
      submit={{ label: t('common.save'), busy: save.busy, onPress: form.handleSubmit(save.run) }}
      onClose={onClose}
    >
      <Row top gap={8}>
        <TextField grow control={form.control} name="pricePerHour" label={t('spot.hourly')} {...MONEY_INPUT} />
        <TextField grow control={form.control} name="pricePerDay" label={t('spot.daily')} {...MONEY_INPUT} />
      </Row>
      <FieldNote error={save.refusal?.fields?.ids} hint={t('spots.changeHint', { currency })} />
      <Segments label={t('spots.state')} options={states} {...useField(form.control, 'active')} />
    </FormSheet>
  )
}

export default BatchEditSheet
