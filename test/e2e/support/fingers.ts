/** Chromium scrolls up to half a move ahead of a finger whose moves come a frame apart, and stays there. */
const MOVE_MS = 50

/** Slides each finger [from, to] across the screen at height `y`, and rests before lifting so that nothing is flung. */
export const slide = async (page, y, ...fingers) => {
  const session = await page.context().newCDPSession(page)
  for (let tenths = 0; tenths <= 10; tenths++) {
    const touchPoints = fingers.map(([from, to]) => ({ x: from + ((to - from) * tenths) / 10, y }))
    await session.send('Input.dispatchTouchEvent', { type: tenths === 0 ? 'touchStart' : 'touchMove', touchPoints })
    await page.waitForTimeout(MOVE_MS)
  }
  await page.waitForTimeout(200)
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
