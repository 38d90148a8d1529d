import { type Client, clientOf } from '../../backend/client'
import { type Login, LOGINS } from '../town'

export interface Person {
  login: Login
  call: Client['call']
  /** False if there is no such account. */
  signIn(): Promise<boolean>
}

export interface People {
  host: Person
  otherHost: Person
  driver: Person
  otherDrivers: Person[]
  everyone: Person[]
}

const VEHICLES = [
  { plate: 'CX48210', make: 'Subaru Outback', colour: 'Green' },
  { plate: 'BN70355', make: 'Honda Civic', colour: 'Blue' },
  { plate: 'DK19462', make: 'Toyota RAV4', colour: 'White' },
  { plate: 'EA55027', make: 'Kia Niro', colour: 'Gray' },
  { plate: 'AR83914', make: 'Ford Escape', colour: 'Red' },
  { plate: 'CT26708', make: 'Mazda 3', colour: 'Black' },
  { plate: 'DW61583', make: 'Chevrolet Bolt', colour: 'Silver' },
]

const personOf = (url: string, login: Login): Person => {
  let client = clientOf(url)
  return {
    login,
    call: (name, request) => client.call(name, request),
    signIn: async () => {
      const { status, body } = await client.send('signIn', { body: login })
      if (status >= 400 && status !== 401) {
        throw new Error(`signIn as ${login.email} was refused: ${JSON.stringify(body)}`)
      }
      client = clientOf(url, body.accessToken)
      return status !== 401
    },
  }
}

export const peopleAt = (url: string): People => {
  const another = ({ displayName, email, password }: Login, number: number): Person =>
    personOf(url, { displayName: `${displayName} ${number}`, email: email.replace('@', `${number}@`), password })
  const [host, otherHost, driver] = [personOf(url, LOGINS.host), another(LOGINS.host, 2), personOf(url, LOGINS.driver)]
  const otherDrivers = VEHICLES.slice(1).map((_vehicle, index) => another(LOGINS.driver, index + 2))
  return { host, otherHost, driver, otherDrivers, everyone: [driver, ...otherDrivers, host, otherHost] }
}

export const signUpPeople = async ({ everyone, driver, otherDrivers }: People): Promise<void> => {
  await Promise.all(everyone.map((person) => person.call('signUp', { body: person.login }).then(person.signIn)))
  await Promise.all(
    [driver, ...otherDrivers].map((person, index) => person.call('addVehicle', { body: VEHICLES[index] })),
  )
}
