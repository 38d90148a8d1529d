import '../support/device'
import { speak, t } from '@/lang/i18n'

test.each([
  ['en', ['0 bookings', '1 booking', '2 bookings', '61 bookings']],
  ['fr', ['0 réservation', '1 réservation', '2 réservations', '61 réservations']],
  ['es', ['0 reservas', '1 reserva', '2 reservas', '61 reservas']],
])('a count picks the singular or the plural in %s', (language, texts) => {
  speak(language)
  expect([0, 1, 2, 61].map((count) => t('repeat.count', { count }))).toEqual(texts)
})
