import path from 'node:path'
import { atRest, openingOf, SCENES, showScene } from '../e2e/support/scenes'
import { test } from '../e2e/support/stagedTest'
import { comeBack, sees } from '../e2e/support/steps'

const FOLDER = path.resolve(__dirname, '../output/screenshots')
const LARGE = { width: 390, height: 844 }
const SMALL = { width: 360, height: 640 }
const IN_README = ['map', 'spot', 'booking-form', 'earnings']
const OUT_OF_TOWN = { lat: 41.79, lng: -87.77 }

const draw = async (page, name, sizes = [LARGE, SMALL], themes = ['light', 'dark']) => {
  for (const size of sizes) {
    await page.setViewportSize(size)
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(400)
      await page.screenshot({ path: path.join(FOLDER, `${size.width}x${size.height}-${colorScheme}`, `${name}.png`) })
    }
  }
}

/** Everything but the health check, so that the app still counts as online. */
const interceptData = (page, world, handle) =>
  page.route(({ origin, pathname }) => origin === world.url && !/^\/(health|dev)/.test(pathname), handle)

/** A browser has no text-size setting for an app, so this doubles what a phone would: all but icons and pins. */
const doubleText = () => {
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ element, style }) => style.fontFamily.includes('Inter') && !element.closest('.leaflet-container'))
    .map(({ element, style }) => ({
      element,
      sizes: [style.fontSize, style.lineHeight].map((size) => `${2 * parseFloat(size)}px`),
    }))
  texts.forEach(({ element, sizes: [fontSize, lineHeight] }) => Object.assign(element.style, { fontSize, lineHeight }))
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name}: full`, async ({ device, page, stage }) => {
    await showScene(device, scene, stage)
    if (IN_README.includes(name)) {
      await page.screenshot({ path: path.resolve(__dirname, '../../docs/screens', `${name}.png`) })
    }
    await draw(page, name)
    await page.evaluate(doubleText)
    await draw(page, `${name}.large-text`, [LARGE], ['light'])
  })

  if (!scene.act) {
    test(`${name}: French`, async ({ newDevice, stage }) => {
      const device = await newDevice({ locale: 'fr-FR', timezoneId: 'Europe/Paris', viewport: SMALL })
      await showScene(device, scene, stage)
      await draw(device.page, `${name}.french`, [SMALL], ['light'])
    })
  }

  if (scene.list) {
    test(`${name}: empty`, async ({ device, page, stage }) => {
      await showScene(device, { ...scene, as: 'newcomer', position: OUT_OF_TOWN }, stage)
      await draw(page, `${name}.empty`)
    })
  }

  if (scene.loads) {
    test(`${name}: loading`, async ({ device, page, world, stage }) => {
      await interceptData(page, world, () => {})
      await device.open(openingOf(scene, stage))
      await atRest(page, { loading: true })
      await draw(page, `${name}.loading`)
    })

    test(`${name}: failed`, async ({ device, page, world, stage }) => {
      await interceptData(page, world, (route) => route.abort('connectionreset'))
      await device.open(openingOf(scene, stage))
      await sees(page, 'This did not load')
      await draw(page, `${name}.failed`)
    })

    test(`${name}: offline`, async ({ device, page, stage }) => {
      await showScene(device, scene, stage)
      await device.disconnect()
      await comeBack(page)
      await sees(page, 'Offline')
      await draw(page, `${name}.offline`)
    })
  }
}
