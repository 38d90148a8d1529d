import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { NativeModules, Platform } from 'react-native'
import OverlayHost from '@/components/overlay/OverlayHost'
import { t } from '@/lang/i18n'
import DatePicker from '@/native/DatePicker'

const [onPick, onDismiss] = [jest.fn(), jest.fn()]
const noon = (month, day) => new Date(2027, month - 1, day, 12).getTime()
const DATE = { mode: 'date', value: '2027-03-28', min: '2027-03-01', max: '2027-04-30' }

const picker = (props) => (
  <OverlayHost>
    <DatePicker title="Start" onPick={onPick} onDismiss={onDismiss} {...props} />
  </OverlayHost>
)

const openDialog = (props) => {
  const { open } = props.mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker
  let answer
  open.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)))
  render(picker(props))
  return {
    shown: open.mock.lastCall[0],
    choose: (timestamp) => act(async () => answer({ action: `${props.mode}SetAction`, timestamp })),
    cancel: () => act(async () => answer({ action: 'dismissedAction' })),
  }
}

const openSheet = async (props) => {
  render(picker(props))
  const done = await screen.findByRole('button', { name: t('common.done') })
  const wheel = screen.UNSAFE_root.find(({ type, props }) => typeof type === 'string' && props.displayIOS)
  return {
    shown: { ...wheel.props, value: wheel.props.date },
    choose: (timestamp) => {
      fireEvent(wheel, 'change', { nativeEvent: { timestamp } })
      expect(onPick).not.toHaveBeenCalled()
      fireEvent.press(done)
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: t('common.close') })),
  }
}

const open = Platform.select({ android: openDialog, ios: openSheet })

beforeEach(() => void jest.clearAllMocks())

test("a date and its limits are days of the phone's own calendar", async () => {
  const { shown, choose } = await open(DATE)
  expect(shown).toMatchObject({ value: noon(3, 28), minimumDate: noon(3, 1), maximumDate: noon(4, 30) })

  await choose(new Date(2027, 3, 5, 23, 59).getTime())
  expect(onPick.mock.calls).toEqual([['2027-04-05']])
})

test('a time is picked on a clock that skips no hour', async () => {
  const { shown, choose } = await open({ mode: 'time', value: '02:30' })
  expect(shown).toMatchObject({ value: Date.UTC(2000, 0, 1, 2, 30), timeZoneName: 'UTC' })

  await choose(Date.UTC(2000, 0, 1, 0, 5))
  expect(onPick.mock.calls).toEqual([['00:05']])
})

test('backing out picks nothing', async () => {
  await (await open(DATE)).cancel()
  expect(onDismiss).toHaveBeenCalledTimes(1)
  expect(onPick).not.toHaveBeenCalled()
})

test('a form that is drawn again keeps its open picker, and gets the answer', async () => {
  const { choose } = await open(DATE)
  const latest = jest.fn()
  screen.rerender(picker({ ...DATE, onPick: latest }))

  await choose(noon(4, 5))
  expect(latest.mock.calls).toEqual([['2027-04-05']])
})
