import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import NeedsZone from '@/components/ownListings/NeedsZone'
import SpotForm from '@/components/ownListings/SpotForm'
import { useOwn, useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/types/navigation'

const SpotFormScreen = ({ route }: ScreenProps<'SpotForm'>): ReactNode => {
  const { id, zoneId } = route.params ?? {}
  const source = useRead('readSpot', { id: id ?? '' }, { enabled: id !== undefined })
  return (
    <Screen title={t(id ? 'spotForm.edit' : 'spotForm.new')}>
      <NeedsZone zones={useOwn('listOwnZones')}>
        {(zones) =>
          id ? (
            <Loaded keep source={source}>
              {(spot) => <SpotForm zones={zones} spot={spot} />}
            </Loaded>
          ) : (
            <SpotForm zones={zones} zoneId={zoneId} />
          )
        }
      </NeedsZone>
    </Screen>
  )
}

export default SpotFormScreen
