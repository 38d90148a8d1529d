import type { Spot } from '@baylet/types'
import type { ReactNode } from 'react'
import SelectField from '@/components/choice/SelectField'
import FieldNote from '@/components/form/FieldNote'
import Button from '@/components/ui/Button'
import type { Loadable } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { BlockedSpot } from '@/types/navigation'

interface BlockTargetProps extends BlockedSpot {
  spots: Loadable<Spot[]>
  onChange(target: BlockedSpot): void
}

/** The whole zone, or one of its spots. */
const BlockTarget = ({ spots, spotId, spotLabel = '…', onChange }: BlockTargetProps): ReactNode => {
  const labels = new Map(spots.data?.map(({ id, label }) => [id, label]))
  // In a garage, its page can be seconds away.
  if (spotId && !labels.has(spotId)) {
    labels.set(spotId, spotLabel)
  }
  return (
    <>
      <SelectField
        label={t('blocks.what')}
        options={[
          { value: undefined, label: t('blocks.wholeZone') },
          ...[...labels].map(([value, label]) => ({ value, label: t('spot.named', { label }) })),
        ]}
        value={spotId}
        onChange={(id) => onChange({ spotId: id, spotLabel: id && labels.get(id) })}
      />
      {Boolean(spots.error) && (
        <>
          <FieldNote error={t('blocks.spotsMissing')} />
          <Button small look="link" label={t('common.retry')} onPress={spots.reload} />
        </>
      )}
    </>
  )
}

export default BlockTarget
