import { subtle } from 'node:crypto'
import { compactVerify, decodeJwt, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'

export interface Tokens {
  sign(sessionId: string, expiresAt: number): Promise<string>
  /** The session that a genuine token names. Whether it has expired or been revoked is for its row to say. */
  verify(token: string): Promise<string | undefined>
}

export const createTokens = (secret: string): Tokens => {
  const key = subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify'])
  // A signature stays good for ever, and checking one costs more than the rest of a read.
  const verified = new LRUCache<string, string>({ max: 20_000 })
  const check: Tokens['verify'] = async (token) => {
    const sessionId = await compactVerify(token, await key, { algorithms: ['HS256'] }).then(
      () => decodeJwt(token).jti,
      () => undefined,
    )
    verified.set(token, sessionId)
    return sessionId
  }
  return {
    sign: async (sessionId, expiresAt) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(sessionId)
        .setExpirationTime(new Date(expiresAt))
        .sign(await key),
    verify: async (token) => verified.get(token) ?? check(token),
  }
}
