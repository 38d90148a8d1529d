import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** Fills the window. While covered, neither a screen reader nor a keyboard can reach into it. */
const Layer = ({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode => (
  <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} style={StyleSheet.absoluteFill}>
    {children}
  </View>
)

export default Layer
