import type { Outlets } from '@/types/adapters'
import './standIns.css'

const replace = (element: HTMLElement): void => {
  document.getElementById(element.id)?.remove()
  document.body.append(element)
}

/** Says what a phone would do here. */
const tell = (text: string): void => {
  const notice = Object.assign(document.createElement('div'), { id: 'phone-notice', role: 'alert', textContent: text })
  notice.onanimationend = () => notice.remove()
  replace(notice)
}

const print = async (html: string): Promise<void> => {
  const sheet = Object.assign(document.createElement('iframe'), { id: 'printout', title: 'Printout', srcdoc: html })
  await new Promise((resolve) => {
    sheet.onload = resolve
    replace(sheet)
  })
  sheet.contentWindow?.print()
}

export const outlets: Outlets = {
  print,
  sharePdf: (fileName, html) => {
    tell(`A phone shares ${fileName}. Here, choose “Save as PDF”.`)
    return print(html)
  },
  shareFile: async (download, type, text) => {
    const href = URL.createObjectURL(new Blob([text], { type }))
    Object.assign(document.createElement('a'), { href, download }).click()
    URL.revokeObjectURL(href)
  },
  shareText: async (text) => tell(`A phone shares this text:\n${text}`),
  openDirections: async ({ lat, lng }, name) => tell(`A phone opens its maps app at ${name} (${lat}, ${lng}).`),
  openSettings: async () => tell('A phone opens its settings. Here, use the dev panel or the browser’s site settings.'),
}
