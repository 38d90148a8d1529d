import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { RADII, type Tone } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Stack from './Stack'
import Text from './Text'

interface NoticeProps {
  tone: Tone
  icon: IconName
  text: string
  /** What can be done about it. */
  children?: ReactNode
}

const Notice = ({ tone, icon, text, children }: NoticeProps): ReactNode => {
  const { fill, text: color } = usePalette().tones[tone]
  return (
    <Stack role="status" style={[styles.notice, { backgroundColor: fill }]}>
      <Row top gap={8}>
        <Icon name={icon} size={20} color={color} />
        <Text kind="detail" grow style={{ color }}>
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: RADII.card } })

export default Notice
