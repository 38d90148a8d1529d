/** Chromium logs every refusal and cut connection by itself. */
const isExpected = (message, apiUrl) =>
  message.location().url.startsWith(apiUrl) &&
  !message.location().url.includes('/dev/assets/') &&
  /^Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_(CONNECTION_\w+|FAILED))/.test(
    message.text(),
  )

/** Gives a list that fills with console errors, page errors and requests to other hosts. */
export const watchForFaults = (context, { apiUrl, previewUrl }) => {
  const faults = []
  context.on('console', (message) => {
    if (message.type() === 'error' && !isExpected(message, apiUrl)) {
      faults.push(`Console error: ${message.text()} (${message.location().url})`)
    }
  })
  context.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack || failure.error()}`))
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url())
    if (protocol.startsWith('http') && ![apiUrl, previewUrl].includes(origin)) {
      faults.push(`Request to another host: ${request.url()}`)
    }
  })
  return faults
}
