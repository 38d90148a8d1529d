import { hash } from 'node:crypto'

export interface Chance {
  /** A whole number; both ends can come up. */
  between(least: number, most: number): number
  pick<Item>(items: readonly Item[]): Item
}

/** The same seed gives the same draws. */
export const chanceOf = (seed: string): Chance => {
  let draws = 0
  const between = (least: number, most: number): number =>
    least + (hash('sha1', `${seed} ${draws++}`, 'buffer').readUInt32BE() % (most - least + 1))
  return { between, pick: (items) => items[between(0, items.length - 1)] }
}
