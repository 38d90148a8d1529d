import type { User } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import SwitchRow from '@/components/choice/SwitchRow'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import { useAdapters } from '@/context/AdaptersContext'
import { useAuth } from '@/context/AuthContext'
import { deletion, useConfirm } from '@/context/ConfirmContext'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import { call, Explained, isDefinite } from '@/services/apiClient'
import * as CacheService from '@/services/CacheService'
import LanguageRow from './LanguageRow'
import LegalLinks from './LegalLinks'
import PasswordSheet from './PasswordSheet'

/** If it went through, the sign-in prompt comes next, for an account that is gone. */
const explainSilence = (error: unknown): never => {
  throw isDefinite(error) ? error : new Explained(t('account.deleteUnanswered'))
}

const AccountMenu = ({ user }: { user: User }): ReactNode => {
  const { leave, refreshUser } = useAuth()
  const { outlets } = useAdapters()
  const confirm = useConfirm()
  const [changingPassword, setChangingPassword] = useState(false)

  const setMail = useAction((mailEnabled: boolean) => call('editMe', { body: { mailEnabled } }).then(refreshUser))
  const download = useAction(async () =>
    outlets.shareFile('baylet-data.json', 'application/json', JSON.stringify(await call('exportMe'), null, 2)),
  )
  const remove = useAction(() => call('removeMe').then(leave, explainSilence).then(CacheService.forgetAll), {
    toast: t('account.deleted'),
  })

  const signOut = (): void => {
    // Offline too, the phone forgets the token; the server then lets it expire.
    call('signOut').catch(() => {})
    leave()
  }

  return (
    <>
      <Card flush title={t('profile.settings')}>
        <LanguageRow />
        <SwitchRow
          inMenu
          needsServer
          icon="mail-outline"
          label={t('account.mail')}
          detail={t(user.emailConfirmed ? 'account.mailHint' : 'account.mailUnconfirmed')}
          value={setMail.busy ? Boolean(setMail.input) : user.mailEnabled}
          onChange={setMail.run}
        />
        <MenuRow
          needsServer
          opens
          icon="lock-outline"
          label={t('account.changePassword')}
          onPress={() => setChangingPassword(true)}
        />
        <MenuRow
          needsServer
          icon="download"
          label={t('account.download')}
          busy={download.busy}
          onPress={download.run}
        />
      </Card>
      <LegalLinks />
      <Card flush>
        <MenuRow icon="logout" label={t('account.signOut')} onPress={signOut} />
        <MenuRow
          needsServer
          danger
          icon="delete-forever"
          label={t('account.delete')}
          busy={remove.busy}
          onPress={() => confirm(deletion(t('account.yours'), t('account.deleteBody'), remove.run))}
        />
      </Card>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </>
  )
}

export default AccountMenu
