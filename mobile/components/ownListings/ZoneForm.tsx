import { isAlwaysOpen } from '@baylet/rules'
import type { Zone } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import SelectField from '@/components/choice/SelectField'
import SwitchRow from '@/components/choice/SwitchRow'
import DateField from '@/components/form/DateField'
import FieldNote from '@/components/form/FieldNote'
import Form from '@/components/form/Form'
import TextField from '@/components/form/TextField'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import { useSave } from '@/hooks/form/useSave'
import { changedOnly, submitOrSay, useField, useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useOnce } from '@/hooks/useOnce'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import PlaceFields from './PlaceFields'
import { zoneFormSchema } from './zoneFormSchema'

/** Centimetres. */
const HEIGHTS = [170, 180, 185, 190, 195, 200, 205, 210, 215, 220, 230, 245, 260, 280, 305, 350, 400, 450]

const BLANK = {
  name: '',
  address: '',
  openTime: '00:00',
  closeTime: '00:00',
  covered: false,
  stepFree: false,
  noSignal: false,
  heightLimitCm: null,
}

const ZoneForm = ({ zone }: { zone?: Zone }): ReactNode => {
  const form = useSchemaForm(zoneFormSchema, {
    ...(zone ?? BLANK),
    description: zone?.description ?? '',
    accessNotes: zone?.accessNotes ?? '',
    pin: zone ? { lat: zone.lat, lng: zone.lng } : null,
  })
  const { control } = form
  const once = useOnce()
  const { pin, ...dirty } = form.formState.dirtyFields
  const save = useSave(
    form,
    (body) =>
      zone
        ? call('editZone', { id: zone.id, body: changedOnly(body, { ...dirty, lat: pin, lng: pin }) })
        : once('addZone', { body }),
    { toast: t(zone ? 'common.saved' : 'zoneForm.created'), renamed: { lat: 'pin' } },
  )

  const opens = useField(control, 'openTime')
  const closes = useField(control, 'closeTime')
  // The hours that the switch stands in for, while it is on.
  const [setAside, putAside] = useState(isAlwaysOpen(zone ?? BLANK) ? ['08:00', '20:00'] : null)
  const always = setAside !== null
  const toggleAlways = (): void => {
    const [openTime, closeTime] = setAside ?? [BLANK.openTime, BLANK.closeTime]
    putAside(always ? null : [opens.value, closes.value])
    opens.onChange(openTime)
    closes.onChange(closeTime)
  }
  const heights = [...new Set([...HEIGHTS, zone?.heightLimitCm ?? HEIGHTS[0]])].sort((a, b) => a - b)

  return (
    <Form>
      <Column>
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('zoneForm.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <PlaceFields form={form} movedFrom={pin ? zone : undefined} />
        </Card>
        <Card title={t('zoneForm.hours')}>
          <SwitchRow icon="schedule" label={t('zone.alwaysOpen')} value={always} onChange={toggleAlways} />
          {!always && (
            <>
              <Row top gap={8}>
                <DateField grow mode="time" label={t('zoneForm.opens')} {...opens} />
                <DateField grow mode="time" label={t('zoneForm.closes')} {...closes} />
              </Row>
              <FieldNote hint={t(closes.value < opens.value ? 'zoneForm.overnight' : 'zoneForm.hoursHint')} />
            </>
          )}
        </Card>
        <Card title={t('zoneForm.details')}>
          <TextField control={control} name="description" label={t('zoneForm.description')} multiline />
          <SelectField
            label={t('zoneForm.height')}
            options={[
              { value: null, label: t('zoneForm.noLimit') },
              ...heights.map((value) => ({ value, label: format.height(value) })),
            ]}
            {...useField(control, 'heightLimitCm')}
          />
          <Stack gap={0}>
            <SwitchRow icon="roofing" label={t('zone.covered')} {...useField(control, 'covered')} />
            <SwitchRow icon="accessible-forward" label={t('zone.stepFree')} {...useField(control, 'stepFree')} />
            <SwitchRow icon="signal-cellular-off" label={t('zone.noSignal')} {...useField(control, 'noSignal')} />
          </Stack>
        </Card>
        <Card title={t('zoneForm.private')}>
          <TextField
            control={control}
            name="accessNotes"
            label={t('zoneForm.accessNotes')}
            hint={t('zoneForm.accessHint')}
            multiline
          />
        </Card>
        <Notice tone="confirmed" icon="public" text={t('zoneForm.public')} />
      </Column>
      <Footer>
        <Button
          label={t(zone ? 'common.save' : 'common.create')}
          busy={save.busy}
          onPress={submitOrSay(form, save.run)}
        />
      </Footer>
    </Form>
  )
}

export default ZoneForm
