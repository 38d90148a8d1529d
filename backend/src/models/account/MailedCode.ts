import type { Language } from '@baylet/types'
import { sql } from 'drizzle-orm'
import * as Job from '../Job'
import { lookup, statement } from '../statement'
import type { CodePurpose } from '../tables/accounts'

/** Ends any earlier code of that purpose, and queues the mail. Does nothing for an unknown address. */
export const request = statement<{ email: string; purpose: CodePurpose }>(
  (arg) => sql`
    with code as (
      insert into mailed_codes (user_id, purpose)
      select id, ${arg.purpose} from users where email = ${arg.email} for key share
      on conflict (user_id, purpose) do update set id = excluded.id, code_hash = null, expires_at = null, tries = '{}'
      returning id
    )
    select from ${Job.queued('mail_code', sql`code`)}`,
)

export const arm = lookup<
  { id: string; codeHash: string; expiresAt: string },
  { purpose: CodePurpose; email: string; language: Language }
>(
  (arg) => sql`
    update mailed_codes set code_hash = ${arg.codeHash}, expires_at = ${arg.expiresAt}
    from users where mailed_codes.id = ${arg.id} and users.id = user_id
    returning purpose, email, language`,
)

/** Uses up a try before the code is compared, so that guesses sent together all count. */
export const spendTry = lookup<
  { email: string; purpose: CodePurpose; source: string; maxEach: number; maxInAll: number; now: string },
  { id: string; userId: string; codeHash: string }
>(
  (arg) => sql`
    update mailed_codes set tries = array_append(tries, ${arg.source}::text)
    where user_id = (select id from users where email = ${arg.email})
      and purpose = ${arg.purpose} and expires_at > ${arg.now} and cardinality(tries) < ${arg.maxInAll}
      and cardinality(array_positions(tries, ${arg.source}::text)) < ${arg.maxEach}
    returning id, user_id as "userId", code_hash as "codeHash"`,
)

export const remove = lookup<{ id: string }, { id: string }>(
  (arg) => sql`delete from mailed_codes where id = ${arg.id} returning id`,
)
