import { type ReactNode, useState } from 'react'
import type { Loadable } from '@/hooks/useRead'
import { refusalOf } from '@/services/apiClient'
import Column from './Column'
import NotLoaded from './NotLoaded'

interface LoadedProps<Data> {
  source: Loadable<Data>
  /** For a form: once shown it stays, with what was typed, whatever becomes of the data. */
  keep?: boolean
  children(data: Data): ReactNode
}

const Loaded = <Data,>({ source, keep, children }: LoadedProps<Data>): ReactNode => {
  const current = refusalOf(source.error)?.code === 'not_found' ? undefined : source.data
  const [kept, setKept] = useState<Data>()
  if (keep && current !== undefined && current !== kept) {
    setKept(current)
  }
  const data = current ?? kept
  return data === undefined ? (
    <Column>
      <NotLoaded source={source} />
    </Column>
  ) : (
    children(data)
  )
}

export default Loaded
