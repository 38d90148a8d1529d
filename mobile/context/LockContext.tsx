import { createContext } from 'react'

/** True inside a form that cannot be edited, because the app is offline. */
export const LockContext = createContext(false)
