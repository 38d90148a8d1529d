import { problemMessages } from '@baylet/types'
import type * as z from '@baylet/zod'
import { zodResolver } from '@hookform/resolvers/zod'
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form'
import { t, voice } from '@/lang/i18n'
import * as ToastService from '@/services/ToastService'

/**
 * A form that is checked by one of the contract's schemas, in the server's own words. If `values` change, because a
 * fresher copy has arrived, the fields that the user has not touched follow.
 */
export const useSchemaForm = <Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  values: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Parsed> =>
  useForm({
    values,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema, { error: problemMessages(voice.language) }),
  })

/** The props that tie a control other than a text field to a form. */
export const useField = <Typed extends FieldValues, Parsed, Name extends Path<Typed>>(
  control: Control<Typed, unknown, Parsed>,
  name: Name,
): { value: PathValue<Typed, Name>; error?: string; onChange(value: PathValue<Typed, Name>): void } => {
  const { field, fieldState } = useController({ control, name })
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange }
}

/** For a form long enough that the field at fault may be out of sight. */
export const submitOrSay = <Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  submit: (values: Parsed) => void,
): (() => void) => form.handleSubmit(submit, () => ToastService.show('failed', t('common.checkFields')))

/** The fields that the user changed. An edit sends only these, so that it cannot undo what was saved elsewhere. */
export const changedOnly = <Values extends object>(
  values: Values,
  dirtyFields: Record<string, unknown>,
): Partial<Values> =>
  Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])) as Partial<Values>
