import { randomUUID } from 'node:crypto'
import path from 'node:path'

// docs/operations.md says how to point this at another provider.
const { openSandbox } = jest.requireActual(
  path.resolve(process.env.WALLET_SANDBOX ?? `${__dirname}/localWalletSandbox`),
)

let sandbox
let bookingId
beforeAll(async () => {
  sandbox = await openSandbox()
})
beforeEach(() => {
  bookingId = randomUUID()
})
afterAll(() => sandbox.close?.())

const pay = async (amount, outcome = 'paid') => (await sandbox.pay(bookingId, amount, outcome)).providerRef
const statuses = async () =>
  (await sandbox.provider.listPayments(bookingId)).map(({ providerRef, status }) => `${providerRef} ${status}`).sort()

test('a booking without payments has an empty list, whatever others have paid', async () => {
  await pay(600)
  expect(await sandbox.provider.listPayments(randomUUID())).toEqual([])
})

test("a payment is listed at once, under the app's reference, in minor units", async () => {
  const providerRef = await pay(1234)
  expect(await sandbox.provider.listPayments(bookingId)).toMatchObject([
    { providerRef, status: 'paid', amount: 1234, currency: sandbox.currency.toUpperCase() },
  ])
  expect(providerRef).toMatch(/^\S{1,200}$/)
})

test('each payment of a booking is listed once, under a reference of its own', async () => {
  const [failed, first, second] = [await pay(600, 'failed'), await pay(600), await pay(600)]
  expect(first).not.toBe(second)
  expect(await statuses()).toEqual([`${failed} failed`, `${first} paid`, `${second} paid`].sort())
})

test('a refund changes that payment and no other', async () => {
  const [refunded, kept] = [await pay(600), await pay(600)]
  await sandbox.provider.refund(refunded)
  expect(await statuses()).toEqual([`${refunded} refunded`, `${kept} paid`].sort())
})

test('a refund can be repeated, also at the same moment', async () => {
  const providerRef = await pay(600)
  await Promise.all([sandbox.provider.refund(providerRef), sandbox.provider.refund(providerRef)])
  await sandbox.provider.refund(providerRef)
  expect(await sandbox.provider.listPayments(bookingId)).toMatchObject([
    { providerRef, status: 'refunded', amount: 600 },
  ])
})

test('a refund that was not made rejects', async () => {
  await expect(sandbox.provider.refund(await pay(600, 'failed'))).rejects.toBeDefined()
  await expect(sandbox.provider.refund(randomUUID())).rejects.toBeDefined()
})
