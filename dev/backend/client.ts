import { type BodyInput, fillPath, type Reply, type RouteName, routes } from '@baylet/types'

interface Request<Name extends RouteName> {
  id?: string
  date?: string
  query?: Record<string, string>
  body?: BodyInput<Name> | FormData | URLSearchParams
  headers?: Record<string, string>
}

export interface Client {
  /** Gives the reply whatever its status. */
  send<Name extends RouteName>(
    name: Name,
    request?: Request<Name>,
  ): Promise<{ status: number; headers: Headers; body: Reply<Name> }>
  /** Rejects on a refusal. */
  call<Name extends RouteName>(name: Name, request?: Request<Name>): Promise<Reply<Name>>
}

/** Calls routes by their names in the contract. */
export const clientOf = (url: string, accessToken?: string): Client => {
  const send: Client['send'] = async (name, { id = '', date = '', query, body, headers } = {}) => {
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

  const call: Client['call'] = async (name, request) => {
    const { status, body } = await send(name, request)
    if (status >= 400) {
      throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`)
    }
    return body
  }

  return { send, call }
}
