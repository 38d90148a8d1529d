import { displayShortCode } from '@baylet/rules'
import type { SpotQr } from '@baylet/types'
import { toString as drawQr } from 'qrcode'
import { PALETTES } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { page, tag } from './page'

const STYLE = `
  section { break-inside: avoid; padding: 10mm; border: 3mm solid ${PALETTES.light.brand}; border-radius: 8mm; text-align: center }
  section + section { break-before: page }
  .brand { font-size: 30pt }
  h2 { font-size: 18pt; font-weight: 600 }
  h1 { font-size: 72pt; line-height: 1.15 }
  h1.long { font-size: 30pt }
  svg { display: block; width: 110mm; max-width: 100%; margin: 0 auto }
  .code { font: 700 32pt ui-monospace, monospace; letter-spacing: 2pt }
  .muted { margin-top: 3mm; font-size: 13pt }`

const LONG_LABEL = 6

const signOf = async ({ zoneName, label, content, shortCode }: SpotQr): Promise<string> => `
  <section>
    ${tag('p', 'Baylet', 'brand')}${tag('h2', zoneName)}${tag('h1', label, label.length > LONG_LABEL ? 'long' : '')}
    ${await drawQr(content, { type: 'svg', errorCorrectionLevel: 'Q' })}
    ${tag('p', displayShortCode(shortCode), 'code')}${tag('p', t('signs.instructions'), 'muted')}
  </section>`

/** A page for each spot. */
export const signsHtml = async (codes: SpotQr[]): Promise<string> =>
  page(t('signs.title'), STYLE, (await Promise.all(codes.map(signOf))).join(''))
