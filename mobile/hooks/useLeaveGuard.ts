import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { discarding, useConfirm } from '@/context/ConfirmContext'

/** Asks before a changed form is dropped. Gives the function to call once it has been saved. */
export const useLeaveGuard = (changed: boolean): (() => void) => {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const saved = useRef(false)

  usePreventRemove(changed, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action)
    if (saved.current) {
      return onConfirm()
    }
    confirm(discarding(onConfirm))
  })

  return () => {
    saved.current = true
  }
}
