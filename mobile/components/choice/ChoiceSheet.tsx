import { searchText } from '@baylet/rules'
import { type ReactNode, startTransition, useState } from 'react'
import FieldNote from '@/components/form/FieldNote'
import SearchBox from '@/components/form/SearchBox'
import Sheet from '@/components/overlay/Sheet'
import { t } from '@/lang/i18n'
import type { Choice } from './choice'
import RadioList from './RadioList'

/** Of more options than this, the rest are found by typing. */
const MOST_SHOWN = 25

const ChoiceSheet = <Value,>({
  options,
  onChange,
  onClose,
  ...choice
}: Choice<Value> & { onClose(): void }): ReactNode => {
  const [text, setText] = useState('')
  const wanted = searchText(text.trim())
  const matches = options.filter(({ label }) => searchText(label).includes(wanted))
  const more = matches.length - MOST_SHOWN
  // Below the options, it stays in place as they thin out.
  const search = options.length > MOST_SHOWN && (
    <>
      <FieldNote
        hint={matches.length === 0 ? t('choice.noMatch') : more > 0 ? t('choice.more', { count: more }) : null}
      />
      <SearchBox label={t('choice.search')} value={text} onChange={setText} />
    </>
  )
  return (
    <Sheet title={choice.label} footer={search} onClose={onClose}>
      <RadioList
        {...choice}
        options={matches.slice(0, MOST_SHOWN)}
        onChange={(value) => {
          onClose()
          startTransition(() => onChange(value))
        }}
      />
    </Sheet>
  )
}

export default ChoiceSheet
