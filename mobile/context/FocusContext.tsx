import { createContext } from 'react'

/** False inside a screen that is covered or on another tab. Unlike `useIsFocused`, it also works outside screens. */
export const FocusContext = createContext(true)
