import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Bell from '@/components/inbox/Bell'
import IconButton from '@/components/ui/IconButton'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import Wordmark from '@/components/ui/Wordmark'
import { SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'

export interface HeaderProps {
  /** Without one, the wordmark. */
  title?: string
  /** A tab has the bell; any other screen, a way back. */
  place?: 'tab' | 'stack' | 'prompt'
  actions?: ReactNode
}

/** While `bare`, it has only its title and the way back. */
const Header = ({ title, place = 'stack', actions, bare }: HeaderProps & { bare: boolean }): ReactNode => {
  const palette = usePalette()
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  return (
    <View role="banner" style={{ backgroundColor: palette.header, paddingTop: top }}>
      <Row gap={0} style={styles.bar}>
        {place !== 'tab' && (
          <IconButton
            icon={place === 'prompt' ? 'close' : 'arrow-back'}
            label={t(place === 'prompt' ? 'common.close' : 'common.back')}
            ink="onBrand"
            onPress={navigation.goBack}
          />
        )}
        <View accessible role="heading" style={styles.title}>
          {title ? (
            <Text kind="section" ink="onBrand" numberOfLines={1} style={styles.text}>
              {title}
            </Text>
          ) : (
            <Wordmark height={26} color={palette.onBrand} />
          )}
        </View>
        {!bare && actions}
        {!bare && place === 'tab' && <Bell />}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZES.header, paddingHorizontal: 6 },
  title: { flex: 1, paddingHorizontal: 10 },
  text: { fontSize: 18, lineHeight: 24 },
})

export default memo(Header)
