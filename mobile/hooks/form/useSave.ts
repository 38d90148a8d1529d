import { useNavigation } from '@react-navigation/native'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { type Action, useAction } from '@/hooks/useAction'
import { useLeaveGuard } from './useLeaveGuard'

/** For a form that fills a screen: guards its changes until they are saved, and then goes back. */
export const useSave = <Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  store: (values: Parsed) => Promise<unknown>,
  options: { toast: string; renamed?: Record<string, Path<Typed>> },
): Action<Parsed> & { leave(): void } => {
  const navigation = useNavigation()
  const save = useAction(store, { ...options, form, onDone: (): void => leave() })
  const saved = useLeaveGuard(form.formState.isDirty, save.busy)
  const leave = (): void => {
    saved()
    navigation.goBack()
  }
  return { ...save, leave }
}
