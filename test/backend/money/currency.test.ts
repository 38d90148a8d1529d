import { startServer } from '@baylet/backend/src/server'
import { formatMoney } from '@baylet/rules'
import { setScene } from '../../support/bookingScene'

const scene = setScene({ CURRENCY: 'JPY' })

test('for 3 hours at ¥500 the provider gets 1500', async () => {
  await scene.editSpot({ pricePerHour: 500 })
  const booking = await scene.bookAndPay('10:00', { quantity: 3 })
  expect(booking.status).toBe('confirmed')
  expect(await scene.keptFor(booking)).toBe(1500)
  expect(formatMoney(booking.totalPrice, booking.currency, 'en')).toBe('¥1,500')
  expect(await scene.host.call('exportEarnings')).toContain(',1500,JPY')
})

test('the server refuses to start with another currency than its prices are in', async () => {
  const { settings, mailer } = scene.world.runtime
  await expect(startServer({ settings: { ...settings, CURRENCY: 'EUR' }, mailer })).rejects.toThrow(/JPY.*EUR/)
})
