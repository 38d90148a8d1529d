import type { ReactNode } from 'react'
import Loaded from '@/components/layout/Loaded'
import Screen from '@/components/layout/Screen'
import ZoneForm from '@/components/ownListings/ZoneForm'
import { useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/types/navigation'

const ZoneFormScreen = ({ route }: ScreenProps<'ZoneForm'>): ReactNode => {
  const id = route.params?.id
  const source = useRead('readZone', { id: id ?? '' }, { enabled: id !== undefined })
  // A copy saved from search lacks the access notes.
  const ownersCopy = source.data?.accessNotes === undefined ? undefined : source.data
  return (
    <Screen title={t(id ? 'zoneForm.edit' : 'zoneForm.new')}>
      {id ? (
        <Loaded keep source={{ ...source, data: ownersCopy }}>
          {(zone) => <ZoneForm zone={zone} />}
        </Loaded>
      ) : (
        <ZoneForm />
      )}
    </Screen>
  )
}

export default ZoneFormScreen
