import { type Body, REPORT_REASONS, reportInputSchema } from '@baylet/types'
import type { ReactNode } from 'react'
import RadioList from '@/components/choice/RadioList'
import TextField from '@/components/form/TextField'
import FormSheet from '@/components/overlay/FormSheet'
import { useField, useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const ReportSheet = ({ zoneId, onClose }: { zoneId: string; onClose(): void }): ReactNode => {
  const form = useSchemaForm(reportInputSchema, { reason: 'wrong_details', details: '' })
  const report = useAction((body: Body<'reportZone'>) => call('reportZone', { id: zoneId, body }), {
    form,
    toast: t('report.sent'),
    onDone: onClose,
  })
  const reasons = REPORT_REASONS.map((value) => ({ value, label: t(`report.${value}`) }))
  return (
    <FormSheet
      title={t('report.title')}
      changed={form.formState.isDirty}
      submit={{ label: t('report.send'), busy: report.busy, onPress: form.handleSubmit(report.run) }}
      onClose={onClose}
    >
      <RadioList label={t('report.title')} options={reasons} {...useField(form.control, 'reason')} />
      <TextField control={form.control} name="details" label={t('report.details')} multiline />
    </FormSheet>
  )
}

export default ReportSheet
