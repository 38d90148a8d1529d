type Key = string | number

/** For things that are slow to make and few in number, such as Intl formatters. Nothing is ever evicted. */
export const memoize = <Keys extends Key[], Value extends NonNullable<unknown>>(
  make: (...keys: Keys) => Value,
): ((...keys: Keys) => Value) => {
  // A level for each key, since joining them into one costs more than much of what is remembered.
  interface Level {
    value?: Value
    next?: Map<Key, Level>
  }
  const top: Level = {}
  return (...keys) => {
    let level = top
    for (const key of keys) {
      const next = (level.next ??= new Map())
      level = next.get(key) ?? next.set(key, {}).get(key)
    }
    return (level.value ??= make(...keys))
  }
}
