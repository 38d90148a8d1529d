/** What every instance is told: a clock that may run fast, and how the wallet behaves. */
export const calmConditions = () => ({
  since: Date.now(),
  timeThen: Date.parse('2030-06-03T12:00:00Z'),
  speed: 1,
  wallet: 'up',
})

export const timeUnder = ({ since, timeThen, speed }) => timeThen + (Date.now() - since) * speed
