import { labelRange, plainMoney } from '@baylet/rules'
import type { Spot, Zone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import Segments from '@/components/choice/Segments'
import SelectField from '@/components/choice/SelectField'
import SwitchRow from '@/components/choice/SwitchRow'
import FieldNote from '@/components/form/FieldNote'
import Form from '@/components/form/Form'
import { MONEY_INPUT, UPPER_CASE_INPUT } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import { sizeOptions, typeOptions } from '@/components/listing/spotKinds'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import Notice from '@/components/ui/Notice'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { useAdapters } from '@/context/AdaptersContext'
import { deletion, useConfirm } from '@/context/ConfirmContext'
import { useSave } from '@/hooks/form/useSave'
import { changedOnly, submitOrSay, useField, useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { useOnce } from '@/hooks/useOnce'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import * as PhotoService from '@/services/PhotoService'
import type { Navigation } from '@/types/navigation'
import PhotoField from './PhotoField'
import { type ParsedSpot, spotFormSchema } from './spotFormSchema'
import { zoneOptions } from './ZoneFilter'

const BLANK = { label: '', type: 'car', size: 'medium', active: true } as const

const SpotForm = ({ zones, zoneId, spot }: { zones: Zone[]; zoneId?: string; spot?: Spot }): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const { toFormPart } = useAdapters()
  const confirm = useConfirm()
  const { currency } = zones[0]
  // Set once the spot exists, so that saving again after a failed upload does not create another.
  const [id, setId] = useState(spot?.id)
  const [onlyPhotoLeft, setOnlyPhotoLeft] = useState(false)
  const once = useOnce()

  const form = useSchemaForm(spotFormSchema(currency), {
    zoneId: zoneId ?? zones[0].id,
    ...(spot ?? BLANK),
    pricePerHour: spot ? plainMoney(spot.pricePerHour, currency) : '',
    pricePerDay: spot ? plainMoney(spot.pricePerDay, currency) : '',
    several: false,
    lastLabel: '',
    photo: { stored: spot?.photoUrl ?? null, picked: null },
  })
  const { control } = form
  const { dirtyFields } = form.formState

  const storePhoto = async (spotId: string, { picked, stored }: ParsedSpot['photo']): Promise<unknown> =>
    picked
      ? PhotoService.upload(spotId, await toFormPart(picked))
      : dirtyFields.photo && !stored && call('removePhoto', { id: spotId })

  const store = async ({ several, lastLabel, photo, ...body }: ParsedSpot): Promise<unknown> => {
    setOnlyPhotoLeft(false)
    if (several) {
      return once('addSpots', { body: { ...body, firstLabel: body.label, lastLabel } })
    }
    const stored = await (id
      ? call('editSpot', { id, body: spot ? changedOnly(body, dirtyFields) : body })
      : once('addSpot', { body }))
    setId(stored.id)
    return storePhoto(stored.id, photo).catch((error) => {
      setOnlyPhotoLeft(true)
      throw error
    })
  }
  const save = useSave(form, store, { toast: t('common.saved'), renamed: { firstLabel: 'label' } })
  const remove = useAction((spotId: string) => call('removeSpot', { id: spotId }), {
    toast: t('spots.deleted'),
    onDone: save.leave,
  })

  const several = useField(control, 'several')
  const type = useField(control, 'type')
  const photo = useField(control, 'photo')
  const labels = labelRange(...useWatch({ control, name: ['label', 'lastLabel'] }))
  const createLabel =
    several.value && Array.isArray(labels) ? t('spotForm.createMany', { count: labels.length }) : t('common.create')

  return (
    <Form>
      <Column>
        {spot && (
          <Row wrap gap={8}>
            <Button
              small
              grow
              look="second"
              icon="qr-code-2"
              label={t('qr.show')}
              onPress={() => navigation.navigate('SpotQr', { id: spot.id })}
            />
            <Button
              small
              grow
              look="second"
              icon="event-busy"
              label={t('blocks.keep')}
              onPress={() =>
                navigation.navigate('Blocks', { zoneId: spot.zoneId, spotId: spot.id, spotLabel: spot.label })
              }
            />
          </Row>
        )}
        <Card>
          {!id && (
            <Segments
              label={t('spotForm.howMany')}
              options={[false, true].map((value) => ({
                value,
                label: t(value ? 'spotForm.several' : 'spotForm.single'),
              }))}
              {...several}
            />
          )}
          <SelectField label={t('zone.one')} options={zoneOptions(zones)} {...useField(control, 'zoneId')} />
          <Row top gap={8}>
            <TextField
              grow
              control={control}
              name="label"
              label={t(several.value ? 'spotForm.firstLabel' : 'spotForm.label')}
              {...UPPER_CASE_INPUT}
            />
            {several.value && (
              <TextField
                grow
                control={control}
                name="lastLabel"
                label={t('spotForm.lastLabel')}
                {...UPPER_CASE_INPUT}
              />
            )}
          </Row>
          <FieldNote hint={t(several.value ? 'spotForm.rangeHint' : 'spotForm.labelHint')} />
          <SelectField label={t('spot.type')} options={typeOptions()} {...type} />
          <Text kind="label" ink="muted">
            {t('spot.size')}
          </Text>
          <Segments label={t('spot.size')} options={sizeOptions()} {...useField(control, 'size')} />
        </Card>
        <Card title={t('spotForm.prices', { currency })}>
          <Row top gap={8}>
            <TextField grow control={control} name="pricePerHour" label={t('spot.hourly')} {...MONEY_INPUT} />
            <TextField grow control={control} name="pricePerDay" label={t('spot.daily')} {...MONEY_INPUT} />
          </Row>
          <SwitchRow label={t('spots.active')} detail={t('spotForm.activeHint')} {...useField(control, 'active')} />
        </Card>
        {!several.value && <PhotoField type={type.value} {...photo} />}
        {spot && (
          <Card flush>
            <MenuRow
              danger
              icon="delete"
              label={t('spots.delete')}
              busy={remove.busy}
              onPress={() => confirm(deletion(spot.label, t('spots.deleteBody'), () => remove.run(spot.id)))}
            />
          </Card>
        )}
      </Column>
      <Footer>
        {onlyPhotoLeft && <Notice tone="due" icon="no-photography" text={t('spotForm.photoUnsaved')} />}
        <Button label={id ? t('common.save') : createLabel} busy={save.busy} onPress={submitOrSay(form, save.run)} />
      </Footer>
    </Form>
  )
}

export default SpotForm
