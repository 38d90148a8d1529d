import type { RefusalBody } from '@baylet/types'
import { useMutation } from '@tanstack/react-query'
import { useRef } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { isDefinite, messageOf, refusalOf } from '@/services/apiClient'
import { queryClient } from '@/services/queryClient'
import * as ToastService from '@/services/ToastService'

export interface Action<Input> {
  /** Does nothing while the last run is under way. */
  run(input: Input): void
  busy: boolean
  /** Of the last run. */
  input: Input | undefined
  refusal: RefusalBody | undefined
  /** It is under way or got no answer, so it may have happened. */
  undecided: boolean
}

interface Options<Input, Result, Values extends FieldValues> {
  onDone?(result: Result, input: Input): void
  /** Shown once it has worked. */
  toast?: string
  /** Gets the server's complaints beside its fields. */
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>
  /** The form's names for the fields that the server calls otherwise. */
  renamed?: Record<string, Path<Values>>
}

/** Something that the user asks for. A failure is shown in a toast, and either way what is on screen is read again. */
export const useAction = <Result, Input = void, Values extends FieldValues = FieldValues>(
  perform: (input: Input) => Promise<Result>,
  { onDone, toast, form, renamed }: Options<Input, Result, Values> = {},
): Action<Input> => {
  const running = useRef(false)
  const mutation = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess: () => toast && ToastService.show('done', toast),
    onError: (error) => {
      const refusal = refusalOf(error)
      for (const [name, message] of Object.entries(refusal?.fields ?? {})) {
        const field = renamed?.[name] ?? name
        if (form && field in form.getValues()) {
          form.setError(field as Path<Values>, { message }, { shouldFocus: true })
        }
      }
      if (refusal?.code !== 'unauthenticated') {
        ToastService.show('failed', messageOf(error))
      }
    },
    onSettled: () => {
      running.current = false
      // After `onDone`, which may have left the screen or signed out.
      setTimeout(() => void queryClient.invalidateQueries())
    },
  })

  return {
    run: (input) => {
      if (!running.current) {
        running.current = true
        // Given here, it is not called once the screen has gone.
        mutation.mutate(input, { onSuccess: (result) => onDone?.(result, input) })
      }
    },
    busy: mutation.isPending,
    input: mutation.variables,
    refusal: refusalOf(mutation.error),
    undecided: mutation.isPending || (mutation.isError && !isDefinite(mutation.error)),
  }
}
