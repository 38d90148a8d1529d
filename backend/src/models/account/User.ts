import { searchText } from '@baylet/rules'
import type { User } from '@baylet/types'
import { eq, sql } from 'drizzle-orm'
import type { Db, Transaction } from '../database'
import { lookup, selectList } from '../statement'
import { users } from '../tables/accounts'

type Values = Omit<typeof users.$inferInsert, 'searchName'>

const { id, email, displayName, createdAt, pushToken, language, emailConfirmed, mailEnabled } = users
const fields = { id, email, displayName, createdAt, pushToken, language, emailConfirmed, mailEnabled }

export interface Login {
  user: User
  passwordHash: string
  suspended: boolean
}

/** Undefined if the address is taken. */
export const insert = async (db: Db, values: Values): Promise<User | undefined> => {
  const row = { ...values, searchName: searchText(values.displayName) }
  return (await db.insert(users).values(row).onConflictDoNothing().returning(fields))[0]
}

export const read = lookup<{ id: string }, User>(
  (arg) => sql`select ${selectList(fields)} from users where id = ${arg.id}`,
)

export const readLogin = async (db: Db, by: 'id' | 'email', value: string): Promise<Login | undefined> => {
  const { passwordHash, suspended } = users
  return (await db.select({ user: fields, passwordHash, suspended }).from(users).where(eq(users[by], value)))[0]
}

export const update = async (db: Db, userId: string, values: Partial<Values>): Promise<User | undefined> => {
  const changes = { ...values, id: userId, searchName: values.displayName && searchText(values.displayName) }
  return (await db.update(users).set(changes).where(eq(id, userId)).returning(fields))[0]
}

/** The first lock in the order: user, zone, spots, booking. It makes one person's requests take turns. */
export const lock = lookup<{ id: string }, Omit<Login, 'user'>>(
  (arg) => sql`select password_hash as "passwordHash", suspended from users where id = ${arg.id} for no key update`,
)

export const remove = async (tx: Transaction, userId: string): Promise<void> => {
  await tx.delete(users).where(eq(id, userId))
}
