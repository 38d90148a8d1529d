import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import IconButton from '@/components/ui/IconButton'
import type { MenuRowProps } from '@/components/ui/MenuRow'
import { t } from '@/lang/i18n'
import MenuSheet from './MenuSheet'

/** The options in a card's corner. Opening them does not draw the card again. */
const MenuButton = ({ name, items, busy }: { name: string; items: MenuRowProps[]; busy: boolean }): ReactNode => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="more-vert"
        label={t('common.optionsFor', { name })}
        busy={busy}
        style={styles.corner}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet title={name} items={items} onClose={() => setOpen(false)} />}
    </>
  )
}

const styles = StyleSheet.create({ corner: { margin: -9 } })

export default MenuButton
