import { violationsOn } from './support/axe'
import { expect } from './support/fixtures'
import { SCENES, showScene } from './support/scenes'
import { test } from './support/stagedTest'

const smallTargetsOn = (page) =>
  page
    .locator('button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    )

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has 44-point targets and passes axe in both themes`, async ({ device, page, stage }) => {
    await showScene(device, scene, stage)
    expect(await smallTargetsOn(page)).toEqual([])
    expect(await violationsOn(page)).toEqual([])

    await page.emulateMedia({ colorScheme: 'dark' })
    await expect(page.locator('header').last()).toHaveCSS('background-color', 'rgb(43, 26, 18)')
    expect(await violationsOn(page)).toEqual([])
  })
}

test('axe does report a button without a name', async ({ device, page, stage }) => {
  await showScene(device, SCENES.profile, stage)
  await page.getByRole('main').evaluate((main) => main.append(document.createElement('button')))
  expect(await violationsOn(page)).toEqual([expect.stringMatching(/^button-name/)])
})
