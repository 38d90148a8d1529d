import type { Zone } from '@baylet/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Screen from '@/components/layout/Screen'
import PagedList from '@/components/list/PagedList'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import { SIZES } from '@/config/theme.config'
import { useOwn } from '@/hooks/useRead'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { remember } from '@/services/queryClient'
import type { ScreenProps } from '@/types/navigation'

const SavedZonesScreen = ({ navigation }: ScreenProps<'SavedZones'>): ReactNode => {
  const zones = useOwn('listSavedZones')
  const open = (zone: Zone): void => {
    remember('readZone', zone, 'listSavedZones')
    navigation.navigate('Zone', { id: zone.id })
  }
  return (
    <Screen title={t('saved.title')} updatedAt={zones.updatedAt}>
      <PagedList
        source={zones}
        empty={{
          icon: 'favorite-border',
          title: t('saved.none'),
          body: t('saved.noneBody'),
          action: { label: t('bookings.find'), onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) },
        }}
        renderItem={({ item: zone }) => (
          <Card flush>
            <MenuRow
              opens
              icon="favorite"
              style={styles.row}
              label={zone.name}
              detail={`${zone.address}\n${format.openingHours(zone)}`}
              onPress={() => open(zone)}
            />
          </Card>
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ row: { paddingVertical: SIZES.inset } })

export default SavedZonesScreen
