import type { Vehicle } from '@baylet/types'
import { type ReactNode, useCallback, useState } from 'react'
import Footer from '@/components/layout/Footer'
import Screen from '@/components/layout/Screen'
import PagedList from '@/components/list/PagedList'
import Button from '@/components/ui/Button'
import VehicleCard from '@/components/vehicle/VehicleCard'
import VehicleSheet from '@/components/vehicle/VehicleSheet'
import { useOwn } from '@/hooks/useRead'
import { t } from '@/lang/i18n'

const VehiclesScreen = (): ReactNode => {
  const vehicles = useOwn('listVehicles')
  const [sheet, setSheet] = useState<{ vehicle?: Vehicle } | null>(null)
  const renderCard = useCallback(
    ({ item }: { item: Vehicle }) => <VehicleCard vehicle={item} onEdit={() => setSheet({ vehicle: item })} />,
    [],
  )
  return (
    <Screen title={t('vehicle.title')} updatedAt={vehicles.updatedAt}>
      <PagedList
        source={vehicles}
        empty={{ icon: 'directions-car', title: t('vehicle.none'), body: t('vehicle.noneBody') }}
        renderItem={renderCard}
      />
      <Footer>
        <Button needsServer icon="add" label={t('vehicle.add')} onPress={() => setSheet({})} />
      </Footer>
      {sheet && <VehicleSheet vehicle={sheet.vehicle} onClose={() => setSheet(null)} />}
    </Screen>
  )
}

export default VehiclesScreen
