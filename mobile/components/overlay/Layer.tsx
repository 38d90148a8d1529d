import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface LayerProps {
  covered: boolean
  hidden?: boolean
  children: ReactNode
}

/** Fills the window. While covered, neither a screen reader nor a keyboard can reach into it. */
const Layer = ({ covered, hidden, children }: LayerProps): ReactNode => (
  <View
    collapsable={false}
    aria-hidden={covered}
    {...{ inert: covered }}
    style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
  >
    {children}
  </View>
)

const styles = StyleSheet.create({ hidden: { display: 'none' } })

export default Layer
