import { cp, mkdtemp, rm, symlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { dropDatabase, ensureDatabase } from '@baylet/dev/backend/localDatabase'
import { launch, productionSettings, ROOT } from '../../support/instance'
import { startSmtp } from '../../support/smtp'
import { freshDatabaseUrl, peopleOf } from '../../support/world'

export const succeed = async (...args) => {
  const { code, output } = await launch(...args).ended
  if (code !== 0) {
    throw new Error(output)
  }
}

/** Builds the backend in a folder that has no dev/ or test/. `clear` ends and drops what a test has started. */
export const buildRelease = async () => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'baylet-'))
  const filter = (file) => !['node_modules', 'dist', '.env'].includes(path.basename(file))
  for (const name of ['package.json', 'tsconfig.base.json', 'backend']) {
    await cp(path.join(ROOT, name), path.join(cwd, name), { recursive: true, filter })
  }
  for (const name of ['node_modules', 'backend/node_modules']) {
    await symlink(path.join(ROOT, name), path.join(cwd, name))
  }
  await succeed(['npm', 'run', 'build'], {}, { cwd })

  const smtp = await startSmtp()
  const settings = productionSettings(smtp)
  const [instances, databases] = [[], []]
  return {
    cwd,
    smtp,
    settings,
    newDatabase: async () => {
      const url = freshDatabaseUrl()
      databases.push(url)
      await ensureDatabase(url)
      return url
    },
    start: async (DATABASE_URL, command = ['node', 'backend/dist/index.js']) => {
      const instance = launch(command, { ...settings, DATABASE_URL }, { cwd })
      instances.push(instance)
      const url = await instance.listening()
      return { ...instance, ...peopleOf(url), url }
    },
    run: (script, values, ...args) => launch(['node', `backend/dist/${script}.js`, ...args], values, { cwd }).ended,
    clear: async () => {
      await Promise.all(instances.splice(0).map((instance) => instance.stop()))
      await Promise.all(databases.splice(0).map(dropDatabase))
    },
    remove: () => Promise.all([smtp.stop(), rm(cwd, { recursive: true })]),
  }
}
