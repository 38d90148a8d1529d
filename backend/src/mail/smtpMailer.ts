import { createTransport } from 'nodemailer'
import type { Settings } from '../config/settings.config'
import { type Mailer, MailRefused } from './Mailer'

const TIMEOUT_MS = 20_000
const CLOSING_OR_LOGIN_NEEDED = [421, 530]

export const createSmtpMailer = ({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer => {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    send: async ({ to, subject, text }) => {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text }).catch((error) => {
        const { command, responseCode } = error
        const aboutThisMail = ['RCPT TO', 'DATA'].includes(command) && !CLOSING_OR_LOGIN_NEEDED.includes(responseCode)
        throw aboutThisMail ? new MailRefused(responseCode >= 500, { cause: error }) : error
      })
    },
  }
}
