import { memoize, plainMoney } from '@baylet/rules'
import { SPOT_SIZES, SPOT_TYPES } from '@baylet/types'
import * as z from '@baylet/zod'
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react'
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
import { useField, useSchemaForm } from '@/hooks/form/useSchemaForm'
import { t } from '@/lang/i18n'

const schemaIn = memoize((currency: string) =>
  z.object({
    type: z.enum(SPOT_TYPES).nullable(),
    size: z.enum(SPOT_SIZES).nullable(),
    maxPrice: optionalTypedPrice(currency),
    covered: z.boolean(),
    stepFree: z.boolean(),
  }),
)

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
  const { stay, spot, zone } = search
  const { control, handleSubmit } = useSchemaForm(schemaIn(currency), {
    type: spot.type ?? null,
    size: spot.size ?? null,
    maxPrice: spot.maxPrice === undefined ? '' : plainMoney(spot.maxPrice, currency),
    covered: zone.covered ?? false,
    stepFree: zone.stepFree ?? false,
  })

  const show = (wanted: Search): void => {
    setSearch(wanted)
    onClose()
  }
  useImperativeHandle(ref, () =>
    handleSubmit(({ type, size, maxPrice, covered, stepFree }) =>
      show({
        stay,
        spot: { type: type ?? undefined, size: size ?? undefined, maxPrice },
        zone: { covered: covered || undefined, stepFree: stepFree || undefined },
      }),
    ),
  )

  const any = { value: null, label: t('filter.any') }
  const priceLabel = t(stay ? 'filter.topTotal' : 'filter.topHourly', { currency })
  return (
    <>
      <Text kind="label" ink="muted">
        {t('spot.type')}
      </Text>
      <ChipChoice label={t('spot.type')} options={[any, ...typeOptions()]} {...useField(control, 'type')} />
      <Text kind="label" ink="muted">
        {t('spot.size')}
      </Text>
      <ChipChoice label={t('spot.size')} options={[any, ...sizeOptions()]} {...useField(control, 'size')} />
      <TextField control={control} name="maxPrice" label={priceLabel} {...MONEY_INPUT} />
      <Stack gap={0}>
        <SwitchRow icon="roofing" label={t('zone.covered')} {...useField(control, 'covered')} />
        <SwitchRow icon="accessible-forward" label={t('zone.stepFree')} {...useField(control, 'stepFree')} />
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
