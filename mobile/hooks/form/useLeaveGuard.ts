import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { discarding, useConfirm } from '@/context/ConfirmContext'
import { isClearing } from '@/navigation/navigationRef'

/** Asks before a changed form is dropped, and stays while it is being sent. Gives the function to call once it is saved. */
export const useLeaveGuard = (changed: boolean, busy: boolean): (() => void) => {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const saved = useRef(false)

  usePreventRemove(changed || busy, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action)
    if (saved.current || isClearing(data.action)) {
      return onConfirm()
    }
    return busy || confirm(discarding(onConfirm))
  })

  return () => {
    saved.current = true
  }
}
