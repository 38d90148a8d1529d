import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Linking, Platform, Share } from 'react-native'
import { outlets } from '@/native/outlets'

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const lastShared = async () => {
  const [uri, { mimeType }] = shareAsync.mock.lastCall
  return { path: uri.replace(Paths.cache.uri, ''), mimeType, text: await new File(uri).text() }
}

test('closing the print sheet is no error, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
  await expect(outlets.print('<p>A1</p>')).resolves.toBeUndefined()
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>A1</p>', margins: expect.objectContaining({ top: 40 }) })

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' })
  await expect(outlets.print('<p>A1</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' })
})

test('a PDF is shared under its name, a second time too', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf')
    file.write(html)
    return { uri: file.uri }
  })
  await outlets.sharePdf('receipt.pdf', 'first')
  await outlets.sharePdf('receipt.pdf', 'second')

  expect(await lastShared()).toEqual({ path: 'shared/receipt.pdf', mimeType: 'application/pdf', text: 'second' })
})

test('a shared file replaces an earlier one, and stays in the cache whatever its name', async () => {
  await outlets.shareFile('../Lot #2 / 50%.csv', 'text/csv', 'an earlier, longer text')
  await outlets.shareFile('../Lot #2 / 50%.csv', 'text/csv', 'Café,12.50')

  expect(await lastShared()).toEqual({ path: 'shared/..-Lot-2-50-.csv', mimeType: 'text/csv', text: 'Café,12.50' })
})

test('shared files can be forgotten, also when there are none', async () => {
  await outlets.shareFile('data.json', 'application/json', '{}')
  outlets.forgetShared()
  outlets.forgetShared()

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false)
})

test("directions open in the phone's maps app, with the name kept as text", async () => {
  await outlets.openDirections({ lat: 51.4779, lng: -1e-7 }, 'B&B (rear)')

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.477900,-0.000000&dirflg=d',
      android: 'geo:0,0?q=51.477900,-0.000000(B%26B%20rear)',
    }),
  )
})

test('text goes to the share sheet, and settings open', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' })
  await outlets.shareText('baylet://zones/1')
  await outlets.openSettings()

  expect(Share.share).toHaveBeenCalledWith({ message: 'baylet://zones/1' })
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
