import type { SpotType } from '@baylet/types'
import type { ReactNode } from 'react'
import FieldNote from '@/components/form/FieldNote'
import SpotPhoto from '@/components/listing/SpotPhoto'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Row from '@/components/ui/Row'
import { useAction } from '@/hooks/useAction'
import { t } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import type { TypedSpot } from './spotFormSchema'

interface PhotoFieldProps {
  type: SpotType
  value: TypedSpot['photo']
  error?: string
  onChange(photo: TypedSpot['photo']): void
}

const PhotoField = ({ type, value: { stored, picked }, error, onChange }: PhotoFieldProps): ReactNode => {
  const pick = useAction(PhotoService.pick, { onDone: (uri) => uri && onChange({ stored: null, picked: uri }) })
  const has = Boolean(stored ?? picked)
  return (
    <Card title={t('spotForm.photo')}>
      {has && <SpotPhoto spot={{ type, photoUrl: stored }} localUri={picked} />}
      <Row wrap gap={8}>
        <Button
          small
          grow
          look="plain"
          icon="add-a-photo"
          label={t(has ? 'spotForm.replacePhoto' : 'spotForm.addPhoto')}
          busy={pick.busy}
          onPress={pick.run}
        />
        {has && (
          <Button
            small
            grow
            look="plain"
            icon="delete-outline"
            label={t('spotForm.removePhoto')}
            onPress={() => onChange({ stored: null, picked: null })}
          />
        )}
      </Row>
      <FieldNote error={error} />
    </Card>
  )
}

export default PhotoField
