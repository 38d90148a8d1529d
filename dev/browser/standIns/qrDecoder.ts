import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill'
import { settings } from '../settings'

/** expo-camera uses the global BarcodeDetector, and without one fetches a decoder from a CDN. */
export const installQrDecoder = (): void => {
  prepareZXingModule({ overrides: { locateFile: (file: string) => `${settings.apiUrl}/dev/assets/${file}` } })
  Object.assign(globalThis, { BarcodeDetector })
}
