import { createTransport } from 'nodemailer'
import type { Settings } from '../config/settings.config'
import type { Mailer } from './Mailer'

const TIMEOUT_MS = 20_000

export const createSmtpMailer = ({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer => {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    send: async ({ to, subject, text }) => {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text })
    },
  }
}
