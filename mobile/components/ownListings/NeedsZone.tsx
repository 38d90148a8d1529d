import type { OwnZone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import Column from '@/components/layout/Column'
import EmptyState from '@/components/layout/EmptyState'
import Loaded from '@/components/layout/Loaded'
import type { Loadable } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

/** Shows its content once the host has a zone, and until then the way to make one. */
const NeedsZone = ({
  zones,
  children,
}: {
  zones: Loadable<OwnZone[]>
  children(zones: OwnZone[]): ReactNode
}): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const none = (
    <Column>
      <EmptyState
        icon="add-location-alt"
        title={t('zones.none')}
        body={t('spots.zoneFirst')}
        action={{ label: t('zones.create'), onPress: () => navigation.navigate('ZoneForm', {}) }}
      />
    </Column>
  )
  return (
    <Loaded keep source={zones}>
      {(all) => (all.length > 0 ? children(all) : none)}
    </Loaded>
  )
}

export default NeedsZone
