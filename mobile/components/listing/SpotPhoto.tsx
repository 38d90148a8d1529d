import type { Spot } from '@baylet/types'
import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import { filled } from '@/config/paint.config'
import { RADII } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { t } from '@/lang/i18n'
import { urlOf } from '@/services/apiClient'
import { TYPE_ICONS } from './spotKinds'

interface SpotPhotoProps {
  spot: Pick<Spot, 'type' | 'photoUrl'>
  /** A picture on the phone, in place of the stored one. */
  localUri?: string | null
  thumbnail?: boolean
}

/** The spot's type stands in while the photo loads, offline, and where there is none. */
const SpotPhoto = ({ spot, localUri, thumbnail }: SpotPhotoProps): ReactNode => {
  const uri = localUri ?? (spot.photoUrl && urlOf(spot.photoUrl))
  const shape = thumbnail ? styles.thumbnail : { aspectRatio: uri ? 16 / 9 : 3 }
  return (
    <View aria-hidden={thumbnail} style={[styles.frame, shape, filled(usePalette().tint)]}>
      <Icon name={TYPE_ICONS[spot.type]} size={thumbnail ? 26 : 56} ink="accent" />
      {uri && (
        <Image
          // A recycled row would show the last spot's photo until this one has loaded.
          key={uri}
          accessible
          aria-label={t('spot.photo')}
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card, overflow: 'hidden' },
  thumbnail: { width: 52, height: 52 },
})

export default SpotPhoto
