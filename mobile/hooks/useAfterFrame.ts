import { useEffect, useState } from 'react'

/**
 * Follows `value` once the next frame has been drawn, so that a tap's answer does not wait for what depends on it.
 * `useDeferredValue` would start that work again for every reply that arrives meanwhile.
 */
export const useAfterFrame = <Value>(value: Value, first = value): Value => {
  const [followed, setFollowed] = useState(first)
  useEffect(() => {
    const frame = requestAnimationFrame(() => setFollowed(value))
    return () => cancelAnimationFrame(frame)
  }, [value])
  return followed
}
