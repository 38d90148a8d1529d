/** The command with which each goes down, moves or lifts. */
export const POINTERS = {
  finger: (phase, ...points) => [
    'Input.dispatchTouchEvent',
    {
      type: { down: 'touchStart', move: 'touchMove', up: 'touchEnd' }[phase],
      touchPoints: phase === 'up' ? [] : points,
    },
  ],
  mouse: (phase, point) => [
    'Input.dispatchMouseEvent',
    { type: { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' }[phase], button: 'left', ...point },
  ],
}

/** Chromium scrolls up to half a move ahead of a finger whose moves come a frame apart, and stays there. */
const MOVE_MS = 50

/** Slides each finger [from, to] across the screen at height `y`, and rests before lifting so that nothing is flung. */
export const slide = async (page, y, ...fingers) => {
  const session = await page.context().newCDPSession(page)
  for (let tenths = 0; tenths <= 10; tenths++) {
    const points = fingers.map(([from, to]) => ({ x: from + ((to - from) * tenths) / 10, y }))
    await session.send(...POINTERS.finger(tenths === 0 ? 'down' : 'move', ...points))
    await page.waitForTimeout(MOVE_MS)
  }
  await page.waitForTimeout(200)
  await session.send(...POINTERS.finger('up'))
}
