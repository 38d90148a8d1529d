import type { Vehicle } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import Footer from '@/components/layout/Footer'
import PagedList from '@/components/layout/PagedList'
import Screen from '@/components/layout/Screen'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import VehicleSheet from '@/components/vehicle/VehicleSheet'
import { deletion, useConfirm } from '@/context/ConfirmContext'
import { useAction } from '@/hooks/useAction'
import { useOwn } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const VehiclesScreen = (): ReactNode => {
  const confirm = useConfirm()
  const vehicles = useOwn('listVehicles')
  const [sheet, setSheet] = useState<{ vehicle?: Vehicle } | null>(null)
  const remove = useAction((id: string) => call('removeVehicle', { id }), { toast: t('vehicle.deleted') })
  return (
    <Screen title={t('vehicle.title')} updatedAt={vehicles.updatedAt}>
      <PagedList
        source={vehicles}
        empty={{ icon: 'directions-car', title: t('vehicle.none'), body: t('vehicle.noneBody') }}
        renderItem={({ item: vehicle }) => (
          <Card>
            <Row gap={12}>
              <Icon name="directions-car" ink="accent" size={28} />
              <Stack grow gap={0}>
                <Text kind="name">{vehicle.plate}</Text>
                {(vehicle.make ?? vehicle.colour) && (
                  <Text kind="detail" ink="muted">
                    {format.facts(vehicle.make, vehicle.colour)}
                  </Text>
                )}
              </Stack>
              <Row gap={0}>
                <IconButton
                  needsServer
                  icon="edit"
                  label={`${t('common.edit')}: ${vehicle.plate}`}
                  onPress={() => setSheet({ vehicle })}
                />
                <IconButton
                  needsServer
                  icon="delete-outline"
                  label={`${t('common.delete')}: ${vehicle.plate}`}
                  busy={remove.busy && remove.input === vehicle.id}
                  onPress={() =>
                    confirm(deletion(vehicle.plate, t('vehicle.deleteBody'), () => remove.run(vehicle.id)))
                  }
                />
              </Row>
            </Row>
          </Card>
        )}
      />
      <Footer>
        <Button needsServer icon="add" label={t('vehicle.add')} onPress={() => setSheet({})} />
      </Footer>
      {sheet && <VehicleSheet vehicle={sheet.vehicle} onClose={() => setSheet(null)} />}
    </Screen>
  )
}

export default VehiclesScreen
