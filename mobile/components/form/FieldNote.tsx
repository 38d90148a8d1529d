import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'

export interface FieldNoteProps {
  error?: string
  hint?: string | null
}

/** What stands under a field: its error, which is also read out, or else its hint. */
const FieldNote = ({ error, hint }: FieldNoteProps): ReactNode => {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error)
    }
  }, [error])

  if (!error) {
    return hint ? (
      <Text kind="caption" ink="muted">
        {hint}
      </Text>
    ) : null
  }
  return (
    <Row role="alert" top gap={4}>
      <Icon name="error" size={18} ink="error" />
      <Text kind="label" ink="error" grow>
        {error}
      </Text>
    </Row>
  )
}

export default FieldNote
