import { DAY, toIso } from '@baylet/rules'
import { renderHook } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'
import { useNow } from '@/hooks/useNow'
import * as ClockService from '@/services/ClockService'

test("a screen follows the server's clock, also if that is first read just as the screen appears", () => {
  const serverTime = Date.now() + 100 * DAY
  const { result } = renderHook(() => {
    useLayoutEffect(() => ClockService.sync(toIso(serverTime), Date.now()), [])
    return useNow()
  })
  expect(Math.round((result.current - Date.now()) / DAY)).toBe(100)
})
