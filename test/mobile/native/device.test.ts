import AsyncStorage from '@react-native-async-storage/async-storage'
import PhoneFormData from 'react-native/Libraries/Network/FormData'
import { locator } from '@/native/locator'
import { secureStore } from '@/native/secureStore'
import { toFormPart } from '@/native/toFormPart'
import * as PositionService from '@/services/PositionService'
import { device } from '../support/device'

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the locator reads %j as %s', async (answer, permission) => {
  device.location = answer
  expect(await locator.requestPermission()).toBe(permission)
})

test('the locator gives the current position, and the last known one if there is any', async () => {
  device.fix = { coords: { latitude: 43.73, longitude: 7.42 } }
  expect(await locator.current()).toEqual({ lat: 43.73, lng: 7.42 })
  expect(await locator.lastKnown()).toBeNull()

  device.lastFix = { coords: { latitude: -33.86, longitude: 151.2 } }
  expect(await locator.lastKnown()).toEqual({ lat: -33.86, lng: 151.2 })
})

test('only a position that the user asked for may bring up a question', async () => {
  await PositionService.locate(locator)
  expect(device.fixOptions).toMatchObject({ mayShowUserSettingsDialog: true })

  await PositionService.current(locator)
  expect(device.fixOptions).toMatchObject({ mayShowUserSettingsDialog: false })
})

test('the secure store keeps a value in the keychain until it is removed', async () => {
  await secureStore.write('baylet.session', 'secret')
  expect([...device.keychain]).toEqual([['baylet.session', 'secret']])
  expect(await secureStore.read('baylet.session')).toBe('secret')

  await secureStore.remove('baylet.session')
  expect(await secureStore.read('baylet.session')).toBeNull()
})

test('what an earlier install left in the keychain is deleted, not read', async () => {
  await secureStore.write('baylet.session', 'secret')
  await AsyncStorage.clear()

  expect(await secureStore.read('baylet.session')).toBeNull()
  expect([...device.keychain]).toEqual([])
})

test("React Native's FormData takes a photo as a JPEG file", async () => {
  const form = new PhoneFormData()
  form.append('photo', await toFormPart('file:///cache/resized.jpg'))

  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///cache/resized.jpg',
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': expect.stringContaining('name="photo"; filename="photo.jpg"'),
      },
    },
  ])
})
