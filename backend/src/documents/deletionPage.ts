import { type Language, routes } from '@baylet/types'
import escapeHtml from 'escape-html'
import { type TextKey, translate } from '../lang/i18n'

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; background: Canvas; overflow-wrap: anywhere }
  header { background: #c2410c; color: #fff; font-size: 20px; font-weight: 700; padding: 12px 20px }
  main { max-width: 440px; margin: 0 auto; padding: 8px 20px }
  h1 { font-size: 22px }
  label { display: block; font-weight: 600 }
  input, button { box-sizing: border-box; width: 100%; min-height: 55px; border-radius: 10px; font: inherit }
  input { border: 1px solid #888; margin: 4px 0 12px; padding: 0 14px }
  button { border: 0; background: #c2410c; color: #fff; font-weight: 700 }
  button:active, a:active { opacity: 0.8 }
  a { display: block; padding: 10px 0; color: inherit; text-align: center }
  [role=alert] { background: #fbdfde; color: #b3201c; border-radius: 10px; padding: 12px 14px }`

export const deletionPage = (language: Language, step: 'email' | 'code' | 'done', email = '', problem = ''): string => {
  const text = (key: TextKey): string => escapeHtml(translate(language, key, { email }))
  const steps = {
    email: `
      <p>${text('page.intro')}</p>
      <form method="post" action="${routes.requestDeletionCode.path}">
        <label>${text('page.email')}<input name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}"></label>
        <button>${text('page.send')}</button>
      </form>`,
    code: `
      <p>${text('page.sent')}</p>
      <form method="post" action="${routes.deleteAccountByCode.path}">
        <input name="email" type="hidden" value="${escapeHtml(email)}">
        <label>${text('page.code')}<input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
        <button>${text('page.delete')}</button>
      </form>
      <p><a href="${routes.showDeletionPage.path}">${text('page.again')}</a></p>`,
    done: `<p>${text('page.done')}</p>`,
  }
  return `<!doctype html>
    <html lang="${language}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${text('page.title')}</title>
    <style>${STYLE}</style>
    <header>Baylet</header>
    <main><h1>${text('page.title')}</h1>${problem && `<p role="alert">${escapeHtml(problem)}</p>`}${steps[step]}</main>
    </html>`
}
