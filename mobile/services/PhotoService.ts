import { MAX_PHOTO_SIDE } from '@baylet/types'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { t } from '@/lang/i18n'
import { call, Explained } from './apiClient'

/** Gives the address of a resized JPEG on the phone, or null if the user backs out. */
export const pick = async (): Promise<string | null> => {
  try {
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? []
    if (!asset) {
      return null
    }
    const context = ImageManipulator.manipulate(asset.uri)
    if (Math.max(asset.width, asset.height) > MAX_PHOTO_SIDE) {
      context.resize(asset.width > asset.height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE })
    }
    const image = await context.renderAsync()
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri
  } catch {
    throw new Explained(t('spotForm.unreadablePhoto'))
  }
}

export const upload = async (spotId: string, part: Blob): Promise<void> => {
  const body = new FormData()
  body.append('photo', part)
  await call('putPhoto', { id: spotId, body })
}
