import { Column, type Placeholder, type SQL, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { PgDialect } from 'drizzle-orm/pg-core'
import type { QueryConfig } from 'pg'
import type { Db } from './database'

export type Placeholders<Args> = Record<keyof Args, Placeholder>
export type Statement<Args, Row> = (db: Db, args: Args) => Promise<Row[]>
type Build<Args> = (arg: Placeholders<Args>) => SQL
type Fields = Record<string, Column | SQL>

const dialect = new PgDialect({ casing: 'snake_case' })
const placeholders = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) })
let count = 0

/**
 * SQL that is built once and prepared once per connection, in or out of a transaction. It is sent as soon as it is
 * called, and its rows come straight from the driver. For what is hot, or beyond Drizzle's query builder.
 */
export const statement = <Args extends object, Row = never>(build: Build<Args>): Statement<Args, Row> => {
  // Constants go into the text: as parameters they are hidden from the planner, and a list of them is built for each row.
  const built = dialect.sqlToQuery(sql`${build(placeholders as Placeholders<Args>)}`.inlineParams())
  const uses = (built.params as Placeholder[]).map(({ name }) => name as keyof Args)
  // An argument is sent once however often it is used, and so has the type of its first use.
  const names = [...new Set(uses)]
  const text = built.sql.replace(/\$(\d+)/g, (_match, use: number) => `$${names.indexOf(uses[use - 1]) + 1}`)
  // Inherited, since the driver copies a query's own properties one by one on every call.
  const query: QueryConfig = Object.create({ name: `baylet_${++count}`, text })
  return async (db, args) => {
    const values = names.map((name) => args[name])
    return (await db.$client.query(query, values)).rows
  }
}

type Lookup<Args, Row> = (db: Db, args: Args) => Promise<Row | undefined>

const firstOf =
  <Args, Row>(run: Statement<Args, Row>): Lookup<Args, Row> =>
  async (db, args) =>
    (await run(db, args))[0]

/** A statement that gives at most one row. */
export const lookup = <Args extends object, Row>(build: Build<Args>): Lookup<Args, Row> => firstOf(statement(build))

const listOf = <Value>(entries: Record<string, Value>, each: (key: string, value: Value) => SQL): SQL =>
  sql.join(
    Object.entries(entries).map(([key, value]) => each(key, value)),
    sql`, `,
  )

/** A select list whose rows have the keys of `fields`. */
export const selectList = (fields: Fields): SQL =>
  listOf(fields, (key, field) => sql`${field} as ${sql.identifier(key)}`)

/** Each row of a query as one JSON value. */
export const asJson = (query: SQL): SQL => sql`(select to_json(found) as whole from (${query}) found)`

const ISO_8601 = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

/** Gives each row as the text of a JSON object, for passing on unread. */
export const encodedStatement = <Args extends object>(fields: Fields, from: Build<Args>): Statement<Args, string> => {
  const list = listOf(fields, (key, field) => {
    const isInstant = field instanceof Column && field.getSQLType().startsWith('timestamp')
    return sql`${isInstant ? sql`to_char(${field} at time zone interval '0', ${ISO_8601})` : field} as ${sql.identifier(key)}`
  })
  const run = statement<Args, { whole: string }>(
    (arg) => sql`select whole::text from ${asJson(sql`select ${list} from ${from(arg)}`)} encoded`,
  )
  return async (db, args) => (await run(db, args)).map(({ whole }) => whole)
}

/** For wide rows: the driver takes longer over a column than `JSON.parse` does. */
export const wideStatement = <Args extends object, Row>(fields: Fields, from: Build<Args>): Statement<Args, Row> => {
  const run = encodedStatement(fields, from)
  return async (db, args) => (await run(db, args)).map((row) => JSON.parse(row))
}

export const wideLookup = <Args extends object, Row>(fields: Fields, from: Build<Args>): Lookup<Args, Row> =>
  firstOf(wideStatement(fields, from))

export const columnNames = (columns: Record<string, Column>): SQL =>
  listOf(columns, (key) => sql`${sql.identifier(toSnakeCase(key))}`)

/** Reads a JSON array of objects as the table `given`, typed like `columns`. */
export const givenRows = (columns: Record<string, Column>, json: Placeholder): SQL =>
  sql`json_to_recordset(${json}::json) as given(${listOf(columns, (key, column) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`)})`

export const givenValues = (columns: Record<string, Column>): SQL =>
  listOf(columns, (key) => sql`given.${sql.identifier(key)}`)
