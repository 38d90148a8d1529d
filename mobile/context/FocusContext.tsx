import { createContext } from 'react'

/** False inside a screen that is out of sight. Unlike `useIsFocused`, it changes a frame late and works outside screens. */
export const FocusContext = createContext(true)
