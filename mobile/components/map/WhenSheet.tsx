import { type ReactNode, useState } from 'react'
import FormSheet from '@/components/overlay/FormSheet'
import StayFields from '@/components/reserve/StayFields'
import Button from '@/components/ui/Button'
import { useSearch, withStay } from '@/context/SearchContext'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import * as StayService from '@/services/StayService'
import type { Stay } from '@/types/stay'

const WhenSheet = ({ timeZone, onClose }: { timeZone: string; onClose(): void }): ReactNode => {
  const [search, setSearch] = useSearch()
  const [edited, setEdited] = useState<Stay>()
  const draft = edited ?? search.stay ?? StayService.NEXT_HOUR
  const problem = StayService.startProblem(draft, useNow())
  const apply = (stay: Stay | null): void => {
    setSearch(withStay(search, stay))
    onClose()
  }
  return (
    <FormSheet
      title={t('stay.when')}
      submit={{ label: t('filter.apply'), disabled: Boolean(problem), onPress: () => apply(draft) }}
      onClose={onClose}
    >
      <StayFields value={draft} timeZone={timeZone} onChange={setEdited} />
      {search.stay && <Button small look="link" label={t('stay.clear')} onPress={() => apply(null)} />}
    </FormSheet>
  )
}

export default WhenSheet
