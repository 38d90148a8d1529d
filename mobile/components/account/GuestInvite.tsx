import type { ReactNode } from 'react'
import Column from '@/components/layout/Column'
import EmptyState from '@/components/layout/EmptyState'
import Screen from '@/components/layout/Screen'
import { useAuth } from '@/context/AuthContext'
import { t } from '@/lang/i18n'

const ICONS = { Zones: 'add-location-alt', Spots: 'local-parking', Profile: 'person' } as const

/** What a guest sees on a tab that needs an account. */
const GuestInvite = ({ tab, children }: { tab: keyof typeof ICONS; children?: ReactNode }): ReactNode => (
  <Screen place="tab" title={t(`tabs.${tab}`)}>
    <Column>
      <EmptyState
        icon={ICONS[tab]}
        title={t(`invite.${tab}`)}
        body={t(`inviteBody.${tab}`)}
        action={{ label: t('auth.signInOrUp'), onPress: useAuth().requireUser }}
      />
      {children}
    </Column>
  </Screen>
)

export default GuestInvite
