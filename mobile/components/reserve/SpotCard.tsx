import type { SpotDetail } from '@baylet/types'
import { memo, type ReactNode } from 'react'
import { kindOf } from '@/components/listing/spotKinds'
import SpotPhoto from '@/components/listing/SpotPhoto'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'

const SpotCard = ({ spot }: { spot: SpotDetail }): ReactNode => (
  <Card>
    <Row gap={12}>
      <SpotPhoto thumbnail spot={spot} />
      <Stack grow gap={0}>
        <Text kind="section">{spot.zone.name}</Text>
        <Text kind="detail" ink="muted">
          {format.facts(t('spot.named', { label: spot.label }), kindOf(spot))}
        </Text>
      </Stack>
    </Row>
  </Card>
)

export default memo(SpotCard)
