import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { edged, filled } from '@/config/paint.config'
import { COLUMN } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { TabParams } from '@/types/navigation'

const ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Zones: 'place',
  Spots: 'local-parking',
  Profile: 'person',
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams
  current: boolean
}

const TabButton = memo(function TabButton({ name, current, navigation }: TabButtonProps): ReactNode {
  const { card, tint } = usePalette()
  const ink = current ? 'accent' : 'muted'
  // Merged, so that the tab keeps its filter.
  const open = (): void => navigation.navigate(name, undefined, { merge: true })
  return (
    <Touchable role="tab" aria-selected={current} style={styles.tab} onPress={open}>
      <View style={[styles.icon, filled(current ? tint : card)]}>
        <Icon name={ICONS[name]} ink={ink} />
      </View>
      <Text kind="label" ink={ink} numberOfLines={1} adjustsFontSizeToFit>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  )
})

/** Grows with the phone's text size, which the stock bar does not. */
const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const { card, border } = usePalette()
  return (
    <View
      key={usePreferences().language}
      role="navigation"
      style={[styles.bar, filled(card), edged(border), { paddingBottom: insets.bottom }]}
    >
      <Row role="tablist" gap={0} style={styles.tabs}>
        {(state.routeNames as (keyof TabParams)[]).map((name, index) => (
          <TabButton key={name} name={name} current={index === state.index} navigation={navigation} />
        ))}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...COLUMN, padding: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 6 },
  icon: { paddingHorizontal: 18, paddingVertical: 2, borderRadius: 14 },
})

export default TabBar
