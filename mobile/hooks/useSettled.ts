import { useEffect, useState } from 'react'

const PAUSE_MS = 180

/** What has been typed, as of the last pause in typing. */
export const useSettled = (text: string): string => {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(setSettled, PAUSE_MS, text)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}
