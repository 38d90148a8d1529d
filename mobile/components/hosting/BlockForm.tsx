import { HOUR, localDate, rangeOf, toIso } from '@baylet/rules'
import type { Body, Zone } from '@baylet/types'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import Segments from '@/components/choice/Segments'
import WeekdayPicker from '@/components/choice/WeekdayPicker'
import DateField from '@/components/form/DateField'
import FieldNote from '@/components/form/FieldNote'
import Form from '@/components/form/Form'
import MomentField from '@/components/form/MomentField'
import Column from '@/components/layout/Column'
import Footer from '@/components/layout/Footer'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import MenuRow from '@/components/ui/MenuRow'
import Row from '@/components/ui/Row'
import Text from '@/components/ui/Text'
import { useSave } from '@/hooks/form/useSave'
import { useField, useSchemaForm } from '@/hooks/form/useSchemaForm'
import { useNow } from '@/hooks/useNow'
import { useOnce } from '@/hooks/useOnce'
import * as format from '@/lang/format'
import { t } from '@/lang/i18n'
import * as StayService from '@/services/StayService'
import type { Navigation } from '@/types/navigation'
import { blockFormSchema } from './blockFormSchema'

interface BlockFormProps {
  zone: Zone
  /** Undefined for the whole zone. */
  spotId: string | undefined
  /** The field that chooses between the two. */
  children: ReactNode
}

const BlockForm = ({ zone: { id, name, timeZone }, spotId, children }: BlockFormProps): ReactNode => {
  const navigation = useNavigation<Navigation>()
  const now = useNow()
  const [openedAt] = useState(now)
  const form = useSchemaForm(blockFormSchema(localDate(now, timeZone), timeZone), {
    weekly: false,
    startAt: StayService.nextFullHour(openedAt),
    endAt: StayService.nextFullHour(openedAt + 3 * HOUR),
    weekdays: [],
    from: '18:00',
    to: '22:00',
  })
  const { control } = form
  const weekly = useField(control, 'weekly')
  const start = useField(control, 'startAt')
  const end = useField(control, 'endAt')
  const weekdays = useField(control, 'weekdays')
  const from = useField(control, 'from')
  const to = useField(control, 'to')

  const once = useOnce()
  const typed = JSON.stringify([spotId, useWatch({ control })])
  const [sent, setSent] = useState<string>()
  const store = (body: Body<'blockSpot'>): Promise<unknown> => {
    setSent(typed)
    return once(spotId ? 'blockSpot' : 'blockZone', { id: spotId ?? id, body })
  }
  const save = useSave(form, store, { toast: t('blocks.done') })
  // Other times have other clashes, which must not be skipped unseen.
  const clashes = sent === typed ? save.refusal?.clashes : undefined

  // After a lost reply it goes again as it went, perhaps skipping clashes.
  const submit = form.handleSubmit((body) => save.run((sent === typed && save.undecided && save.input) || body))

  const moveStart = (startAt: string): void => {
    end.onChange(toIso(Date.parse(end.value) + Date.parse(startAt) - Date.parse(start.value)))
    start.onChange(startAt)
  }

  return (
    <Form>
      <Column>
        <Card title={name}>
          {children}
          <Segments
            label={t('blocks.howOften')}
            options={[false, true].map((value) => ({ value, label: t(value ? 'blocks.weekly' : 'blocks.once') }))}
            {...weekly}
          />
          {weekly.value ? (
            <>
              <WeekdayPicker {...weekdays} />
              <FieldNote error={weekdays.error} />
              <Row top gap={8}>
                <DateField grow mode="time" label={t('time.startTime')} {...from} />
                <DateField grow mode="time" label={t('time.endTime')} {...to} />
              </Row>
              <FieldNote
                error={end.error}
                hint={format.facts(to.value <= from.value && t('blocks.nextDay'), format.timeZoneNote(timeZone, now))}
              />
            </>
          ) : (
            <>
              <MomentField edge="start" timeZone={timeZone} earliest={now} {...start} onChange={moveStart} />
              <MomentField edge="end" timeZone={timeZone} earliest={now} {...end} />
            </>
          )}
        </Card>
        {clashes ? (
          <Card flush selected title={t('blocks.clashes')}>
            {clashes.map((clash) => (
              <MenuRow
                key={clash.bookingId}
                opens
                label={format.labelledRange(rangeOf(clash), timeZone)}
                detail={format.facts(t('spot.named', { label: clash.spotLabel }), clash.driverName)}
                onPress={() => navigation.navigate('Booking', { id: clash.bookingId })}
              />
            ))}
          </Card>
        ) : (
          <Text kind="detail" ink="muted">
            {t('blocks.hint')}
          </Text>
        )}
      </Column>
      <Footer>
        {clashes && weekly.value && (
          <Button
            small
            look="second"
            label={t('blocks.skipClashes')}
            onPress={form.handleSubmit((body) => save.run({ ...body, skipClashes: true }))}
          />
        )}
        <Button label={t('blocks.submit')} busy={save.busy} onPress={submit} />
      </Footer>
    </Form>
  )
}

export default BlockForm
