import { localeFor } from '@baylet/rules'
import { LANGUAGES } from '@baylet/types'
import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import type { SignedIn, Visit } from '../call'
import type { Voice } from '../lang/i18n'

/** Undefined without a token that is genuine, unexpired and not revoked. */
export const identify = async ({
  request,
  tokens,
  sessions,
  now,
}: Visit): Promise<Pick<SignedIn, 'userId' | 'sessionId'> | undefined> => {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
  const sessionId = token && (await tokens.verify(token))
  const session = sessionId && (await sessions.load(sessionId))
  return session && Date.parse(session.expiresAt) > now ? { userId: session.userId, sessionId } : undefined
}

export const voiceOf = (request: Request): Voice => {
  for (const tag of request.acceptsLanguages()) {
    const [code, region] = tag.toLowerCase().split('-')
    const language = LANGUAGES.find((each) => each === code)
    if (language) {
      return { language, locale: localeFor(language, region) }
    }
  }
  return { language: 'en', locale: 'en' }
}

/** The caller's IPv4 address, or the IPv6 /64 that one subscriber has to themselves. */
export const networkOf = ({ ip = '' }: Request): string => {
  // Some proxies add the client's port.
  const bare = ip.replace(/^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/, '$1$2')
  return ipaddr.isValid(bare) ? ipaddr.process(bare).toByteArray().slice(0, 8).join('.') : bare
}
