import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AccountMenu from '@/components/account/AccountMenu'
import ConfirmEmail from '@/components/account/ConfirmEmail'
import GuestInvite from '@/components/account/GuestInvite'
import LanguageRow from '@/components/account/LanguageRow'
import LegalLinks from '@/components/account/LegalLinks'
import NameSheet from '@/components/account/NameSheet'
import Column from '@/components/layout/Column'
import Screen from '@/components/layout/Screen'
import Card from '@/components/ui/Card'
import IconButton from '@/components/ui/IconButton'
import MenuRow from '@/components/ui/MenuRow'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { SIZES } from '@/config/theme.config'
import { useAuth } from '@/context/AuthContext'
import { usePalette } from '@/context/PaletteContext'
import { useInbox } from '@/hooks/useInbox'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/types/navigation'

const ProfileScreen = (): ReactNode => {
  const { navigate } = useNavigation<Navigation>()
  const { user } = useAuth()
  const { brand } = usePalette()
  const unread = useInbox().firstPage?.unreadCount ?? 0
  const [renaming, setRenaming] = useState(false)

  if (!user) {
    return (
      <GuestInvite tab="Profile">
        <Card flush>
          <LanguageRow />
        </Card>
        <LegalLinks />
      </GuestInvite>
    )
  }
  return (
    <Screen place="tab" title={t('tabs.Profile')}>
      <Column>
        <Card flush>
          <Row gap={12} style={styles.identity}>
            <View aria-hidden style={[styles.avatar, { backgroundColor: brand }]}>
              <Text kind="price" ink="onBrand" allowFontScaling={false}>
                {[...user.displayName][0].toUpperCase()}
              </Text>
            </View>
            <Stack grow gap={0}>
              <Text kind="name" level={2}>
                {user.displayName}
              </Text>
              <Text kind="detail" ink="muted">
                {user.email}
              </Text>
            </Stack>
            <IconButton needsServer icon="edit" label={t('account.editName')} onPress={() => setRenaming(true)} />
          </Row>
          {!user.emailConfirmed && <ConfirmEmail email={user.email} />}
          <MenuRow
            opens
            icon="notifications-none"
            label={t('inbox.title')}
            detail={unread > 0 ? format.unread(unread) : undefined}
            onPress={() => navigate('Notifications')}
          />
        </Card>
        <Card flush title={t('profile.driving')}>
          <MenuRow opens icon="event-note" label={t('bookings.title')} onPress={() => navigate('MyBookings')} />
          <MenuRow opens icon="directions-car" label={t('vehicle.title')} onPress={() => navigate('Vehicles')} />
          <MenuRow opens icon="favorite-border" label={t('saved.title')} onPress={() => navigate('SavedZones')} />
        </Card>
        <Card flush title={t('profile.hosting')}>
          <MenuRow opens icon="view-timeline" label={t('hosting.title')} onPress={() => navigate('HostBookings')} />
          <MenuRow opens icon="bar-chart" label={t('earnings.title')} onPress={() => navigate('Earnings')} />
        </Card>
        <AccountMenu user={user} />
      </Column>
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { padding: SIZES.inset, paddingRight: 4 },
  avatar: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: 26 },
})

export default ProfileScreen
