import { type Body, type Vehicle, vehicleInputSchema } from '@baylet/types'
import type { ReactNode } from 'react'
import { UPPER_CASE_INPUT } from '@/components/form/inputs'
import TextField from '@/components/form/TextField'
import FormSheet from '@/components/overlay/FormSheet'
import { useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useAction } from '@/hooks/useAction'
import { useOnce } from '@/hooks/useOnce'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import { queryClient } from '@/services/queryClient'

interface VehicleSheetProps {
  /** The one to edit. */
  vehicle?: Vehicle
  onSaved?(vehicle: Vehicle): void
  onClose(): void
}

const VehicleSheet = ({ vehicle, onSaved, onClose }: VehicleSheetProps): ReactNode => {
  const form = useSchemaForm(vehicleInputSchema, {
    plate: vehicle?.plate ?? '',
    make: vehicle?.make ?? '',
    colour: vehicle?.colour ?? '',
  })
  const once = useOnce()
  const store = async (body: Body<'addVehicle'>): Promise<void> => {
    const saved = await (vehicle ? call('editVehicle', { id: vehicle.id, body }) : once('addVehicle', { body }))
    // It has to be in the list before it can be the chosen one.
    await queryClient.refetchQueries({ queryKey: ['listVehicles'] })
    onSaved?.(saved)
  }
  const save = useAction(store, { form, onDone: onClose })
  const submit = form.handleSubmit(save.run)
  const { control, setFocus } = form
  return (
    <FormSheet
      title={t(vehicle ? 'vehicle.edit' : 'vehicle.add')}
      changed={form.formState.isDirty}
      submit={{ label: t('vehicle.save'), busy: save.busy, onPress: submit }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="plate"
        label={t('vehicle.plate')}
        autoFocus={!vehicle}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('make')}
        {...UPPER_CASE_INPUT}
      />
      <TextField
        control={control}
        name="make"
        label={t('vehicle.make')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('colour')}
      />
      <TextField
        control={control}
        name="colour"
        label={t('vehicle.colour')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  )
}

export default VehicleSheet
