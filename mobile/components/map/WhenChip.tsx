import { memo, type ReactNode, useState } from 'react'
import ToggleChip from '@/components/choice/ToggleChip'
import { FLOATING } from '@/config/theme.config'
import { useSearch } from '@/context/SearchContext'
import { useNow } from '@/hooks/useNow'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import WhenSheet from './WhenSheet'

const WhenChip = ({ timeZone }: { timeZone: string }): ReactNode => {
  const [{ stay }] = useSearch()
  const now = useNow()
  const [open, setOpen] = useState(false)
  return (
    <>
      <ToggleChip
        role="button"
        icon="schedule"
        on={stay !== null}
        label={stay ? format.stay(stay, timeZone, now) : t('stay.now')}
        accessibilityHint={t('stay.when')}
        style={FLOATING}
        onPress={() => setOpen(true)}
      />
      {open && <WhenSheet timeZone={timeZone} onClose={() => setOpen(false)} />}
    </>
  )
}

export default memo(WhenChip)
