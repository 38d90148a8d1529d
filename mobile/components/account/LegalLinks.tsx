import type { ReactNode } from 'react'
import { Linking } from 'react-native'
import Card from '@/components/ui/Card'
import Icon from '@/components/ui/Icon'
import MenuRow from '@/components/ui/MenuRow'
import { LINKS } from '@/config/links.config'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'

const ROWS = [
  { name: 'support', icon: 'help-outline' },
  { name: 'terms', icon: 'description' },
  { name: 'privacy', icon: 'privacy-tip' },
] as const

const LegalLinks = (): ReactNode => {
  const open = useAction((url: string) => Linking.openURL(url))
  const links = ROWS.flatMap((row) => {
    const url = LINKS[row.name]
    return url ? { ...row, url } : []
  })
  return (
    links.length > 0 && (
      <Card flush>
        {links.map(({ name, icon, url }) => (
          <MenuRow key={name} icon={icon} label={t(`profile.${name}`)} onPress={() => open.run(url)}>
            <Icon name="open-in-new" size={20} />
          </MenuRow>
        ))}
      </Card>
    )
  )
}

export default LegalLinks
