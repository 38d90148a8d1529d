import { createContext } from 'react'

export interface Selection {
  ids: ReadonlySet<string>
  toggle(id: string): void
}

/** Null unless a list's rows are being ticked. They read it themselves, so that a tick does not draw the list again. */
export const SelectionContext = createContext<Selection | null>(null)
