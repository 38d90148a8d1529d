/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string
  subject: string
  text: string
}

/** The mail server works, and has said no to this recipient or this message. */
export class MailRefused extends Error {
  constructor(
    readonly permanent: boolean,
    options: ErrorOptions,
  ) {
    super('The mail was refused', options)
  }
}

export interface Mailer {
  /** Any rejection but `MailRefused` counts as an outage, and the mail is tried again until it goes. */
  send(mail: Mail): Promise<void>
}
