import { type Language, LANGUAGES } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import ChoiceSheet from '@/components/choice/ChoiceSheet'
import MenuRow from '@/components/ui/MenuRow'
import { usePreferences } from '@/context/PreferencesContext'
import { t, voice } from '@/lang/i18n'
import { queryClient } from '@/services/queryClient'

/** Each in itself, so that it can be found from any other. */
const NAMES: Record<Language, string> = { en: 'English', fr: 'Français', es: 'Español' }

const LanguageRow = (): ReactNode => {
  const { language, prefer } = usePreferences()
  const [open, setOpen] = useState(false)
  const options = [
    { value: undefined, label: t('profile.phoneLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: NAMES[value] })),
  ]
  const choose = (value: Language | undefined): void => {
    prefer({ language: value })
    // The server words notifications.
    void queryClient.invalidateQueries({ queryKey: ['listNotifications'] })
  }
  return (
    <>
      <MenuRow
        opens
        icon="translate"
        label={t('profile.language')}
        detail={NAMES[voice.language]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={t('profile.language')}
          options={options}
          value={language}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

export default LanguageRow
