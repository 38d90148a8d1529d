import axe from 'axe-core'

/** In the whole page, or in what a selector matches. */
export const violationsOn = async (page, selector = null) => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source)
  }
  const { violations } = await page.evaluate(
    (part) => window.axe.run(part ?? document, { resultTypes: ['violations'] }),
    selector,
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  )
}
