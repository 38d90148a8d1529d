import { createContext, type Dispatch, type SetStateAction } from 'react'

/** The ids of the open sheets, the top one last. Everything under that one is out of reach. */
export const SheetContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => {}])
