import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/ui/Button'
import Icon, { type IconName } from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import { usePalette } from '@/context/PaletteContext'

export interface EmptyStateProps {
  icon: IconName
  title: string
  body?: string
  action?: ButtonProps
  /** For part of a screen. */
  compact?: boolean
}

const EmptyState = ({ icon, title, body, action, compact }: EmptyStateProps): ReactNode => {
  const { tint } = usePalette()
  return (
    <View style={[styles.state, !compact && styles.whole]}>
      {!(compact && action) && (
        <View style={[styles.badge, { backgroundColor: tint, padding: compact ? 10 : 22 }]}>
          <Icon name={icon} size={compact ? 26 : 40} ink="accent" />
        </View>
      )}
      <Text kind={compact ? 'section' : 'name'} centred>
        {title}
      </Text>
      {body && (
        <Text kind="detail" ink="muted" centred>
          {body}
        </Text>
      )}
      {action && <Button small={compact} {...action} style={!compact && styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  whole: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
  badge: { borderRadius: 60, marginBottom: 4 },
  action: { marginTop: 12, minWidth: 200 },
})

export default EmptyState
