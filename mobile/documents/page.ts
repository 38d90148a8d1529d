import escapeHtml from 'escape-html'
import { PALETTES } from '@/config/theme.config'
import { voice } from '@/lang/i18n'

/** An element around text, which stays text whatever a user typed. */
export const tag = (name: string, text: string, className = ''): string =>
  `<${name} class="${className}">${escapeHtml(text)}</${name}>`

/** A document to print or make a PDF of. It loads nothing. */
export const page = (title: string, style: string, body: string): string => `<!doctype html>
  <html lang="${voice.language}">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${tag('title', title)}
  <style>
    @page { margin: 14mm }
    * { margin: 0; box-sizing: border-box }
    body { font-family: Inter, system-ui, sans-serif; color: ${PALETTES.light.text}; background: #fff; overflow-wrap: anywhere }
    .brand { color: ${PALETTES.light.brand}; font-weight: 800 }
    .muted { color: ${PALETTES.light.muted} }
    ${style}
  </style>
  ${body}
  </html>`
