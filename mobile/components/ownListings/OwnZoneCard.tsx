import { MAX_PAGE_SIZE, type OwnZone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import MenuButton from '@/components/overlay/MenuButton'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Chip from '@/components/ui/Chip'
import type { MenuRowProps } from '@/components/ui/MenuRow'
import Pill from '@/components/ui/Pill'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { deletion, useConfirm } from '@/context/ConfirmContext'
import { useSigns } from '@/hooks/hosting/useSigns'
import { useAction } from '@/hooks/useAction'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'
import { readAll, remember } from '@/services/queryClient'
import type { Navigation } from '@/types/navigation'

const OwnZoneCard = ({ zone }: { zone: OwnZone }): ReactNode => {
  const { id, name, spotCount } = zone
  const navigation = useNavigation<Navigation>()
  const confirm = useConfirm()
  const swipeable = useRef<SwipeableMethods>(null)
  const [swiped, setSwiped] = useState(false)
  const remove = useAction(() => call('removeZone', { id }), { toast: t('zones.deleted') })
  const signs = useSigns(() => readAll('listZoneQrs', { id, query: { limit: MAX_PAGE_SIZE } }))

  const unswipe = (): void => (swiped ? swipeable.current?.close() : undefined)
  const open = (screen: 'Zone' | 'ZoneForm'): void => {
    unswipe()
    remember('readZone', zone, 'listOwnZones')
    navigation.navigate(screen, { id })
  }
  const askRemove = (): void => {
    unswipe()
    confirm(deletion(name, t('zones.deleteBody'), remove.run))
  }

  const options: MenuRowProps[] = [
    { icon: 'edit', label: t('common.edit'), onPress: () => open('ZoneForm') },
    {
      icon: 'local-parking',
      label: t('zones.manageSpots'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Spots', params: { zoneId: id } }),
    },
    {
      icon: 'event-busy',
      label: t('blocks.keep'),
      onPress: () => navigation.navigate('Blocks', { zoneId: id }),
    },
    {
      icon: 'picture-as-pdf',
      label: t('signs.shareAll'),
      needsServer: true,
      disabled: spotCount === 0,
      onPress: () => signs.run('share'),
    },
    { icon: 'visibility', label: t('zones.preview'), disabled: zone.hidden, onPress: () => open('Zone') },
    { icon: 'delete', label: t('common.delete'), danger: true, needsServer: true, onPress: askRemove },
  ]

  // The buttons exist only once the swipe has begun, so that nobody tabs onto one that is hidden.
  const behind = (): ReactNode => (
    <Stack gap={8} style={styles.behind}>
      {swiped && (
        <Button small grow look="plain" icon="edit" label={t('common.edit')} onPress={() => open('ZoneForm')} />
      )}
      {swiped && (
        <Button small grow needsServer look="danger" icon="delete" label={t('common.delete')} onPress={askRemove} />
      )}
    </Stack>
  )

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={behind}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <Card>
        <Row top>
          <Stack grow gap={2}>
            <Text kind="name" level={2}>
              {name}
            </Text>
            <Text kind="detail" ink="muted">
              {zone.address}
            </Text>
          </Stack>
          <MenuButton name={name} items={options} busy={remove.busy} />
        </Row>
        <Row wrap gap={6}>
          {zone.hidden && <Pill tone="cancelled" label={t('zones.hidden')} />}
          <Chip icon="local-parking" label={t('zones.spotCount', { count: spotCount })} />
          <Chip icon="schedule" label={format.openingHours(zone)} />
        </Row>
        <Row wrap gap={8}>
          <Button
            small
            grow
            look="second"
            icon="add"
            label={t('zones.addSpots')}
            onPress={() => navigation.navigate('SpotForm', { zoneId: id })}
          />
          {spotCount > 0 && (
            <Button
              small
              grow
              needsServer
              look="plain"
              icon="print"
              label={t('signs.printAll')}
              busy={signs.busy}
              onPress={() => signs.run('print')}
            />
          )}
        </Row>
      </Card>
    </Swipeable>
  )
}

const styles = StyleSheet.create({ behind: { width: 136, paddingLeft: 8 } })

export default memo(OwnZoneCard)
