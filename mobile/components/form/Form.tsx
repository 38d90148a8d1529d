import type { ReactNode } from 'react'
import { LockContext } from '@/context/LockContext'
import { useOnline } from '@/hooks/useOnline'

/** Offline, every control inside is disabled and keeps what it holds. */
const Form = ({ children }: { children: ReactNode }): ReactNode => (
  <LockContext value={!useOnline()}>{children}</LockContext>
)

export default Form
