import { memoize, plainMoney } from '@baylet/rules'
import * as z from '@baylet/zod'
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react'
import ChipChoice from '@/components/choice/ChipChoice'
import SwitchRow from '@/components/choice/SwitchRow'
import { MONEY_INPUT, optionalTypedPrice } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import { sizeOptions, typeOptions } from '@/components/listing/spotKinds'
import FormSheet from '@/components/overlay/FormSheet'
import Button from '@/components/ui/Button'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { type Search, useSearch, withoutFilters } from '@/context/SearchContext'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { t } from '@/lang/i18n'

const schemaIn = memoize((currency: string) => z.object({ maxPrice: optionalTypedPrice(currency) }))

interface FilterSheetProps {
  currency: string
  onClose(): void
}

interface FieldsProps extends FilterSheetProps {
  /** Takes what applies the filters. */
  ref: Ref<() => void>
}

/** The form is made with the sheet's body, which its title does not wait for. */
const Fields = ({ currency, ref, onClose }: FieldsProps): ReactNode => {
  const [search, setSearch] = useSearch()
  const { stay } = search
  // Only the price can be wrong. As the form's fields, the rest would be drawn once more just as the sheet closes.
  const [spot, setSpot] = useState(search.spot)
  const [zone, setZone] = useState(search.zone)
  const { control, handleSubmit } = useSchemaForm(schemaIn(currency), {
    maxPrice: spot.maxPrice === undefined ? '' : plainMoney(spot.maxPrice, currency),
  })

  const show = (wanted: Search): void => {
    setSearch(wanted)
    onClose()
  }
  useImperativeHandle(ref, () => handleSubmit(({ maxPrice }) => show({ stay, spot: { ...spot, maxPrice }, zone })))

  const any = { value: undefined, label: t('filter.any') }
  const priceLabel = t(stay ? 'filter.topTotal' : 'filter.topHourly', { currency })
  return (
    <>
      <Text kind="label" ink="muted">
        {t('spot.type')}
      </Text>
      <ChipChoice
        label={t('spot.type')}
        options={[any, ...typeOptions()]}
        value={spot.type}
        onChange={(type) => setSpot({ ...spot, type })}
      />
      <Text kind="label" ink="muted">
        {t('spot.size')}
      </Text>
      <ChipChoice
        label={t('spot.size')}
        options={[any, ...sizeOptions()]}
        value={spot.size}
        onChange={(size) => setSpot({ ...spot, size })}
      />
      <TextField control={control} name="maxPrice" label={priceLabel} {...MONEY_INPUT} />
      <Stack gap={0}>
        <SwitchRow
          icon="roofing"
          label={t('zone.covered')}
          value={zone.covered ?? false}
          onChange={(on) => setZone({ ...zone, covered: on || undefined })}
        />
        <SwitchRow
          icon="accessible-forward"
          label={t('zone.stepFree')}
          value={zone.stepFree ?? false}
          onChange={(on) => setZone({ ...zone, stepFree: on || undefined })}
        />
        <Button small look="link" label={t('filter.clear')} onPress={() => show(withoutFilters(search))} />
      </Stack>
    </>
  )
}

const FilterSheet = ({ currency, onClose }: FilterSheetProps): ReactNode => {
  const apply = useRef<() => void>(null)
  return (
    <FormSheet
      title={t('filter.title')}
      submit={{ label: t('filter.apply'), onPress: () => apply.current?.() }}
      onClose={onClose}
    >
      <Fields ref={apply} currency={currency} onClose={onClose} />
    </FormSheet>
  )
}

export default FilterSheet
