import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { SIZES } from '@/config/theme.config'
import { usePalette } from '@/context/PaletteContext'
import { useNow } from '@/hooks/useNow'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import * as ClockService from '@/services/ClockService'

const OfflineBanner = ({ updatedAt }: { updatedAt?: number }): ReactNode => {
  const now = useNow()
  return (
    <Row role="status" gap={8} style={[styles.banner, { backgroundColor: usePalette().inverse }]}>
      <Icon name="cloud-off" size={18} ink="onInverse" />
      <Text kind="label" ink="onInverse">
        {t('offline.title')}
      </Text>
      <Text kind="caption" ink="onInverse" grow style={styles.detail}>
        {updatedAt
          ? t('offline.age', { age: format.duration(now - ClockService.toServerTime(updatedAt)) })
          : t('offline.waiting')}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SIZES.gutter, paddingVertical: 8 },
  detail: { textAlign: 'right' },
})

export default OfflineBanner
