import type { Vehicle } from '@baylet/types'
import type { ReactNode } from 'react'
import RadioList from '@/components/choice/RadioList'
import NotLoaded from '@/components/layout/NotLoaded'
import Button from '@/components/ui/Button'
import Spinner from '@/components/ui/Spinner'
import { useOnline } from '@/hooks/useOnline'
import type { Loadable } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

interface VehiclePickerProps {
  vehicles: Loadable<Vehicle[]>
  value: string | null
  onChange(vehicleId: string): void
  onAdd(): void
}

const VehiclePicker = ({ vehicles, value, onChange, onAdd }: VehiclePickerProps): ReactNode => {
  const online = useOnline()
  if (!vehicles.data) {
    return vehicles.error || vehicles.needsUser || !online ? <NotLoaded compact source={vehicles} /> : <Spinner />
  }
  const options = vehicles.data.map(({ id, plate, make, colour }) => ({
    value: id,
    icon: 'directions-car' as const,
    label: plate,
    detail: format.facts(make, colour),
  }))
  return (
    <>
      {options.length > 0 && (
        <RadioList label={t('vehicle.one')} options={options} value={value ?? ''} onChange={onChange} />
      )}
      <Button small look="link" icon="add" label={t('vehicle.add')} onPress={onAdd} />
    </>
  )
}

export default VehiclePicker
