import type * as z from '@baylet/zod'
import { en } from './lang/en'
import { es } from './lang/es'
import { fr } from './lang/fr'

export type Problem = keyof typeof en

const texts = { en, fr, es }

/** Names what a refinement found, so that the form and the server word it alike in any language. */
export const problem = (name: Problem, limit?: number): { params: { problem: Problem; limit?: number } } => ({
  params: { problem: name, limit },
})

export const describeProblem = (name: Problem, language: keyof typeof texts, limit?: number | bigint): string =>
  texts[language][name].replace('%{limit}', String(limit))

const classify = (issue: z.core.$ZodRawIssue): [Problem, (number | bigint)?] => {
  switch (issue.code) {
    case 'custom':
      return [issue.params?.problem ?? 'invalid', issue.params?.limit]
    case 'too_small':
      if (issue.origin === 'string') {
        return issue.input === '' ? ['required'] : ['tooShort', issue.minimum]
      }
      return issue.origin === 'array' ? ['required'] : ['tooLow', issue.minimum]
    case 'too_big':
      if (issue.origin === 'string') {
        return ['tooLong', issue.maximum]
      }
      return [issue.origin === 'array' ? 'tooMany' : 'tooHigh', issue.maximum]
    case 'invalid_format':
      if (issue.input === '') {
        return ['required']
      }
      if (issue.format === 'email') {
        return ['email']
      }
      return [issue.format.startsWith('date') ? 'date' : 'invalid']
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) {
        return ['required']
      }
      if (issue.expected === 'int') {
        return ['wholeNumber']
      }
      return [issue.expected === 'number' ? 'number' : 'invalid']
    case 'invalid_value':
      return ['choice']
    default:
      return ['invalid']
  }
}

/** Pass as `error` when parsing. */
export const problemMessages =
  (language: keyof typeof texts): z.core.$ZodErrorMap =>
  (issue) => {
    const [name, limit] = classify(issue)
    return describeProblem(name, language, limit)
  }
