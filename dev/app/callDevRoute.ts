/** Gets from one of the dev backend's own routes or, with a body, posts to it. */
export const callDevRoute = async <Reply>(apiUrl: string, path: string, body?: object): Promise<Reply> => {
  const response = await fetch(
    `${apiUrl}/dev/${path}`,
    body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
  )
  const reply = await response.json()
  if (!response.ok) {
    throw new Error(reply.message)
  }
  return reply
}
