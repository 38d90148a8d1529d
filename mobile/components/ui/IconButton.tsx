import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { type Ink, SIZES } from '@/config/theme.config'
import Icon, { type IconName } from './Icon'
import Spinner from './Spinner'
import Touchable, { type TouchableProps } from './Touchable'

interface IconButtonProps extends TouchableProps {
  icon: IconName
  label: string
  ink?: Ink
  busy?: boolean
}

const IconButton = ({ icon, label, ink, busy, style, children, ...rest }: IconButtonProps): ReactNode => (
  <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
    {busy ? <Spinner ink={ink} /> : <Icon name={icon} ink={ink} />}
    {children}
  </Touchable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.target },
})

export default IconButton
