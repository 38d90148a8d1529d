import { createSmtpMailer, readSettings, runUntilStopped, startServer } from './server'

void runUntilStopped(() => {
  const settings = readSettings(process.env)
  return startServer({ settings, mailer: createSmtpMailer(settings) })
})
