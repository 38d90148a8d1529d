import type { Vehicle } from '@baylet/types'
import type { ReactNode } from 'react'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { deletion, useConfirm } from '@/context/ConfirmContext'
import { useAction } from '@/hooks/useAction'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const VehicleCard = ({ vehicle, onEdit }: { vehicle: Vehicle; onEdit(): void }): ReactNode => {
  const { id, plate, make, colour } = vehicle
  const confirm = useConfirm()
  const remove = useAction(() => call('removeVehicle', { id }), { toast: t('vehicle.deleted') })
  return (
    <Card>
      <Row gap={12}>
        <Icon name="directions-car" ink="accent" size={28} />
        <Stack grow gap={0}>
          <Text kind="name">{plate}</Text>
          {(make ?? colour) && (
            <Text kind="detail" ink="muted">
              {format.facts(make, colour)}
            </Text>
          )}
        </Stack>
        <Row gap={0}>
          <IconButton needsServer icon="edit" label={`${t('common.edit')}: ${plate}`} onPress={onEdit} />
          <IconButton
            needsServer
            icon="delete-outline"
            label={`${t('common.delete')}: ${plate}`}
            busy={remove.busy}
            onPress={() => confirm(deletion(plate, t('vehicle.deleteBody'), remove.run))}
          />
        </Row>
      </Row>
    </Card>
  )
}

export default VehicleCard
