import { onlineManager } from '@tanstack/react-query'
import { fireEvent, render, screen } from '@testing-library/react-native'
import ErrorBoundary from '@/components/layout/ErrorBoundary'
import { t } from '@/lang/i18n'
import { queryClient } from '@/services/queryClient'

const Broken = () => {
  throw new Error('Cannot be drawn')
}

afterEach(() => queryClient.clear())

test.each([
  ['forgets what was saved while it can be read again', true, undefined],
  ['keeps what was saved while offline', false, 'A pass'],
])('trying again after a fault %s', (_name, online, left) => {
  jest.spyOn(console, 'error').mockImplementation()
  onlineManager.setOnline(online)
  queryClient.setQueryData(['saved'], 'A pass')
  render(
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>,
  )

  fireEvent.press(screen.getByRole('button', { name: t('common.retry') }))
  expect(queryClient.getQueryData(['saved'])).toBe(left)
})
