import { readFile } from 'node:fs/promises'
import { clientOf } from '@baylet/dev/backend/client'
import { expect } from '@playwright/test'
import { LOOP } from '../../support/world'

/** One phone: a page in a browser context of its own, pointed at the backend at `apiUrl`. */
export const deviceOf = async (page, { apiUrl, previewUrl }) => {
  const context = page.context()
  const store = (entries) => page.evaluate((values) => void Object.assign(localStorage, values), entries)
  const isApiCall = ({ origin, pathname }) => origin === apiUrl && !pathname.startsWith('/dev/assets/')

  const printouts = []
  await page.exposeFunction('keepPrintout', (html) => printouts.push(html))
  await page.addInitScript(() => {
    window.print = () => parent.keepPrintout(frameElement.srcdoc)
  })

  return {
    page,

    /**
     * `user` is anything with an `accessToken`. `position` is { lat, lng }, 'denied' or 'never'; `camera` is 'granted'
     * or 'denied'. With `panel`, the dev panel shows and decides the position. `page.reload()` restarts the app.
     */
    open: async ({ path = '/', user, position = LOOP, camera = 'granted', panel = false } = {}) => {
      await context.clearPermissions()
      await context.grantPermissions([
        ...(position === 'denied' ? [] : ['geolocation']),
        ...(camera === 'denied' ? [] : ['camera']),
      ])
      if (position === 'never') {
        await page.addInitScript(() => {
          navigator.geolocation.getCurrentPosition = () => {}
        })
      } else if (position !== 'denied') {
        await context.setGeolocation({ latitude: position.lat, longitude: position.lng })
      }

      await page.goto(`${previewUrl}/blank`)
      await store({ 'baylet.preview': JSON.stringify({ apiUrl, ...(!panel && { panel, location: 'browser' }) }) })
      if (user) {
        const { accessToken } = user
        await store({
          'baylet.session': JSON.stringify({ accessToken, user: await clientOf(apiUrl, accessToken).call('readMe') }),
        })
      }
      await page.goto(`${previewUrl}${path}`)
    },

    failNextPayment: () => store({ 'baylet.preview.nextPayment': 'failed' }),

    /** The API stops answering this device. The page and the map's tiles still load. */
    disconnect: () => context.route(isApiCall, (route) => route.abort('connectionrefused')),
    reconnect: () => context.unroute(isApiCall),

    /** The HTML that `action` prints, or shares as a PDF. */
    printed: async (action) => {
      const count = printouts.length
      await action()
      await expect.poll(() => printouts.length, { message: 'Something is printed' }).toBeGreaterThan(count)
      return printouts.at(-1)
    },

    /** The { name, text } of the file that `action` shares. */
    downloaded: async (action) => {
      const [download] = await Promise.all([page.waitForEvent('download'), action()])
      return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
    },

    /** Shows shared text, and the place for which directions were asked. */
    notice: page.locator('#phone-notice'),
  }
}
