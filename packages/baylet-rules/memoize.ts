/** For things that are slow to make and few in number, such as Intl formatters. Nothing is ever evicted. */
export const memoize = <Keys extends (string | number)[], Value>(
  make: (...keys: Keys) => Value,
): ((...keys: Keys) => Value) => {
  const made = new Map<string | number, Value>()
  return (...keys) => {
    const key = keys.length === 1 ? keys[0] : keys.join('|')
    if (!made.has(key)) {
      made.set(key, make(...keys))
    }
    return made.get(key) as Value
  }
}
