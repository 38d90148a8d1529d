import { fillPath, routes } from '@baylet/types'

/**
 * Calls routes by their names in the contract. `send` gives { status, body, headers } whatever the status;
 * `call` gives the body, and throws on a refusal.
 */
export const clientOf = (url, accessToken?) => {
  const send = async (name, { id, date, query, body, headers } = {}) => {
    const { method, path } = routes[name]
    const raw = body instanceof FormData || body instanceof URLSearchParams
    const response = await fetch(`${url}${fillPath(path, { id, date })}?${new URLSearchParams(query)}`, {
      method: method.toUpperCase(),
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: raw ? body : JSON.stringify(body),
    })
    const text = await response.text()
    const isJson = response.headers.get('content-type')?.includes('json')
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text }
  }

  const call = async (name, request?) => {
    const { status, body } = await send(name, request)
    if (status >= 400) {
      throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`)
    }
    return body
  }

  return { send, call }
}
