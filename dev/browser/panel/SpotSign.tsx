import { displayShortCode } from '@baylet/rules'
import type { SpotQr } from '@baylet/types'
import type { ReactElement } from 'react'
import QRCode from 'react-native-qrcode-svg'
import { useDevAction, useDevRoute } from './devRequests'

export const SpotSign = ({ spotId }: { spotId: string }): ReactElement => {
  const { data: sign, error } = useDevRoute<Pick<SpotQr, 'content' | 'shortCode'>>(`spots/${spotId}/sign`)
  // Only the document that has the focus may write, and the panel's is outside the frame.
  const copy = useDevAction((code: string) => parent.navigator.clipboard.writeText(code))

  if (!sign) {
    return <p className="muted">{error?.message ?? 'Loading…'}</p>
  }
  const code = displayShortCode(sign.shortCode)
  return (
    <div className="sign">
      <div role="img" aria-label="The spot’s QR code">
        <QRCode value={sign.content} size={124} quietZone={10} />
      </div>
      <div>
        <code>{code}</code>
        <button onClick={() => copy.mutate(code)}>
          {copy.isSuccess && copy.variables === code ? 'Copied' : 'Copy code'}
        </button>
        {copy.isError && <p role="alert">Select the code to copy it.</p>}
      </div>
    </div>
  )
}
