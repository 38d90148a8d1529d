import type { Merged } from '../models/address/Import'

export interface Tally {
  read: number
  usable: number
  /** By reason. */
  skipped: Record<string, { count: number; firstLine: number }>
}

export type ImportReport = Tally & Merged

const figure = (count: number): string => count.toLocaleString('en')

export const describeSkipped = ({ skipped }: Tally): string[] =>
  Object.entries(skipped).map(
    ([reason, { count, firstLine }]) => `  ${reason}: ${figure(count)} (first in row ${firstLine})`,
  )

export const describeImport = (report: ImportReport): string => {
  const { read, usable, distinct, added, updated } = report
  return [
    `Rows read: ${figure(read)}`,
    `Added: ${figure(added)}`,
    `Updated: ${figure(updated)}`,
    `Already there: ${figure(distinct - added - updated)}`,
    `Skipped: ${figure(read - distinct)}`,
    ...describeSkipped(report),
    ...(usable > distinct ? [`  same address as an earlier row: ${figure(usable - distinct)}`] : []),
  ].join('\n')
}
