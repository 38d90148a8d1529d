import { createContext } from 'react'

/** False inside a screen that is out of sight. Unlike `useIsFocused`, it starts and changes a frame late and works outside screens. */
export const FocusContext = createContext(true)
