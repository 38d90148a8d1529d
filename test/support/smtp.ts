import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

export const codeIn = (mail) => /^\d{8}$/m.exec(mail.text)[0]

const refusal = (responseCode, text) => responseCode && Object.assign(new Error(text), { responseCode })

/** A real SMTP server on loopback. Set a step of `refuse` to the reply code that it should give. */
export const startSmtp = async () => {
  const inbox = []
  const watchers = []
  const refuse = { connection: 0, sender: 0, recipient: 0, message: 0 }
  const receive = async (stream, envelope) => {
    const mail = await PostalMime.parse((await buffer(stream)).toString())
    if (refuse.message) {
      throw refusal(refuse.message, 'Message refused')
    }
    inbox.push({ ...mail, to: envelope.rcptTo.map(({ address }) => address).join() })
    watchers.splice(0).forEach((watcher) => watcher())
  }
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(refusal(refuse.connection, 'Not available')),
    onMailFrom: (_address, _session, done) => done(refusal(refuse.sender, 'Sender refused')),
    onRcptTo: ({ address }, _session, done) => done(refusal(refuse.recipient, `${address} refused`)),
    onData: (stream, { envelope }, done) => receive(stream, envelope).then(() => done(), done),
  })
  // A client that is killed resets its connection.
  server.on('error', () => {})
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    inbox,
    refuse,
    mailTo: ({ email }) => inbox.filter((mail) => mail.to === email),
    /** Runs `act` when the next mail is in, before its sender is told so. */
    onNextMail: (act) => new Promise((resolve) => watchers.push(() => resolve(act()))),
    stop: () => new Promise((resolve) => server.close(resolve)),
  }
}
