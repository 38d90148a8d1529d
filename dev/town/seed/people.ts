import { type BodyInput, fillPath, type Reply, type RouteName, routes } from '@baylet/types'
import { type Login, LOGINS } from '../town'

interface Request<Name extends RouteName> {
  id?: string
  query?: Record<string, string>
  body?: BodyInput<Name> | FormData
}

export interface Person {
  login: Login
  /** Rejects on a refusal, with the status as the error's cause. */
  call<Name extends RouteName>(name: Name, request?: Request<Name>): Promise<Reply<Name>>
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
  let accessToken: string | undefined

  const call: Person['call'] = async (name, { id = '', query, body } = {}) => {
    const { method, path } = routes[name]
    const response = await fetch(`${url}${fillPath(path, { id })}?${new URLSearchParams(query)}`, {
      method: method.toUpperCase(),
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      body:
        body instanceof FormData ? body : body ? new Blob([JSON.stringify(body)], { type: 'application/json' }) : null,
    })
    const text = await response.text()
    if (!response.ok) {
      throw new Error(`${name} as ${login.email} was refused: ${text}`, { cause: response.status })
    }
    return text && JSON.parse(text)
  }

  const signIn = async (): Promise<boolean> => {
    accessToken = undefined
    const session = await call('signIn', { body: login }).catch((error) =>
      error.cause === 401 ? null : Promise.reject(error),
    )
    accessToken = session?.accessToken
    return session !== null
  }

  return { login, call, signIn }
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
