/** Without the characters that are read as one another: 0 and O; 1, I and L. */
export const QR_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const QR_SECRET_LENGTH = 32

const SHORT_CODE_LENGTH = 8

export const qrContent = (spotId: string, secret: string): string => `spot:${spotId}:${secret}`

export const shortCodeOf = (secret: string): string => secret.slice(0, SHORT_CODE_LENGTH)

/** ABCD-EFGH */
export const displayShortCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`

/** Null if the text does not have the length of a short code. */
export const readShortCode = (typed: string): string | null => {
  const code = typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()
  return code.length === SHORT_CODE_LENGTH ? code : null
}
