import { SetupError } from '@baylet/backend/src/setupError'
import { runOn } from './localDatabase'

/** Every dev backend leaves its wallet's schema behind. */
const ONLY_A_RELEASE_HAS_RUN =
  "select where to_regclass('users') is not null and to_regnamespace('local_wallet') is null"

/** A DATABASE_URL that was left exported may be a real one, which must not get the dev wallet, clock or logins. */
export const refuseRealDatabase = async (url: string): Promise<void> => {
  const finds = async (query: string): Promise<boolean> => (await runOn(url, query)).rowCount === 1
  if ((await finds(ONLY_A_RELEASE_HAS_RUN)) && (await finds('select from users limit 1'))) {
    throw new SetupError(
      'The database at DATABASE_URL has real accounts, so it is not for development. Unset DATABASE_URL, or name another.',
    )
  }
}
