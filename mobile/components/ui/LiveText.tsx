import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import Text from './Text'

/** Is read out when it changes. Only a browser does that for a text with `aria-live`. */
const LiveText = (props: ComponentProps<typeof Text> & { children: string }): ReactNode => {
  const text = props.children
  const last = useRef(text)
  useEffect(() => {
    if (text !== last.current && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
    }
    last.current = text
  }, [text])
  return <Text aria-live="polite" {...props} />
}

export default LiveText
