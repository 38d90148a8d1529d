import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter, Linking } from 'react-native'
import App from '@/App'
import { phoneAdapters } from '@/native/adapters'
import { navigationRef } from '@/navigation/navigationRef'
import * as CacheService from '@/services/CacheService'
import { queryClient } from '@/services/queryClient'
import * as SessionService from '@/services/SessionService'
import { world } from './backend'
import { device } from './device'

export { device, world }

let errors

beforeEach(() => {
  jest.clearAllMocks()
  errors = jest.spyOn(console, 'error').mockImplementation()
})

afterEach(async () => {
  NetInfo.configure({ reachabilityShouldRun: () => false })
  await queryClient.cancelQueries()
  queryClient.clear()
  CacheService.forgetAll()
  await AsyncStorage.clear()

  // A real server answers when it likes, so not every update can be inside act().
  const logged = errors.mock.calls.filter(([message]) => !String(message).includes('act('))
  errors.mockRestore()
  expect(logged).toEqual([])
})

/** Starts the app with the phone's adapters: as a guest, or as a user who signed in earlier. */
export const openApp = async ({ user, link = null, ...props } = {}) => {
  if (user) {
    const session = await world.guest.call('signIn', { body: { email: user.email, password: user.password } })
    await SessionService.keep(phoneAdapters.secureStore, session)
  }
  Linking.getInitialURL.mockResolvedValue(link)
  render(<App {...phoneAdapters} apiUrl={world.url} {...props} />)
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
}

export const goTo = (name, params?) => act(() => navigationRef.navigate(name, params))

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'))
