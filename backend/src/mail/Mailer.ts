/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Rejects if the mail should be tried again. */
  send(mail: Mail): Promise<void>
}
