import { END_HORIZON, isWeekly, localDate, occurrencesOf, rangeOf } from '@baylet/rules'
import type { Block } from '@baylet/types'
import { type ReactNode, useState } from 'react'
import MenuSheet from '@/components/overlay/MenuSheet'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Chip from '@/components/ui/Chip'
import Row from '@/components/ui/Row'
import Stack from '@/components/ui/Stack'
import Text from '@/components/ui/Text'
import { useConfirm } from '@/context/ConfirmContext'
import { useAction } from '@/hooks/useAction'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import { call } from '@/services/apiClient'

const BlockCard = ({ block, now }: { block: Block; now: number }): ReactNode => {
  const { id, weekdays, timeZone, spotLabel } = block
  const confirm = useConfirm()
  const [choosing, setChoosing] = useState(false)
  const remove = useAction(() => call('removeBlock', { id }), { toast: t('blocks.freed') })
  const removeDate = useAction((date: string) => call('removeBlockDate', { id, date }), { toast: t('blocks.freed') })
  const askRemove = (): void =>
    confirm({
      title: t('blocks.removeTitle'),
      body: t('blocks.removeBody'),
      action: t('blocks.remove'),
      danger: true,
      onConfirm: remove.run,
    })

  const weekly = isWeekly(block)
  const days = weekdays.map((day) => format.weekday(day, weekdays.length > 1 ? 'weekdayShort' : 'weekday')).join(', ')
  const skipped = block.skippedDates.filter((date) => date >= localDate(now, timeZone)).map((date) => format.date(date))

  return (
    <Card>
      <Stack gap={2}>
        <Text kind="section">
          {weekly ? t('blocks.every', { days }) : format.labelledRange(rangeOf(block), timeZone)}
        </Text>
        {weekly && (
          <Text>{format.facts(format.clockRange(rangeOf(block), timeZone), format.timeZoneNote(timeZone, now))}</Text>
        )}
        {skipped.length > 0 && (
          <Text kind="detail" ink="muted">
            {t('blocks.except', { dates: format.facts(...skipped) })}
          </Text>
        )}
      </Stack>
      <Row>
        <Chip icon="local-parking" label={spotLabel ? t('spot.named', { label: spotLabel }) : t('blocks.wholeZone')} />
      </Row>
      <Row wrap gap={8}>
        {weekly && (
          <Button
            small
            grow
            needsServer
            look="plain"
            label={t('blocks.removeDate')}
            busy={removeDate.busy}
            onPress={() => setChoosing(true)}
          />
        )}
        <Button
          small
          grow
          needsServer
          look="plain"
          label={t(weekly ? 'blocks.removeSeries' : 'blocks.remove')}
          busy={remove.busy}
          onPress={askRemove}
        />
      </Row>
      {choosing && (
        <MenuSheet
          title={t('blocks.removeDate')}
          items={occurrencesOf(block, { start: now, end: now + END_HORIZON }).map(({ date }) => ({
            icon: 'event-available',
            label: format.date(date),
            onPress: () => removeDate.run(date),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  )
}

export default BlockCard
