import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SIZES } from '@/config/theme.config'
import Icon, { type IconName } from './Icon'
import Spinner from './Spinner'
import Stack from './Stack'
import Text from './Text'
import Touchable, { type TouchableProps } from './Touchable'

export interface MenuRowProps extends TouchableProps {
  icon?: IconName
  label: string
  detail?: string
  danger?: boolean
  busy?: boolean
  /** Shows that it leads to another screen. */
  opens?: boolean
}

const MenuRow = ({ icon, label, detail, danger, busy, opens, children, style, ...rest }: MenuRowProps): ReactNode => (
  <Touchable {...rest} style={[styles.row, style]}>
    {icon && <Icon name={icon} ink={danger ? 'error' : 'muted'} />}
    <Stack grow gap={0}>
      <Text ink={danger ? 'error' : 'text'}>{label}</Text>
      {detail ? (
        <Text kind="detail" ink="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
    {busy && <Spinner />}
    {children}
    {opens && <Icon name="chevron-right" />}
  </Touchable>
)

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SIZES.inset,
    paddingVertical: 6,
  },
})

export default MenuRow
