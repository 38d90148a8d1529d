import { readFileSync } from 'node:fs'
import { readSettings } from '@baylet/backend/src/config/settings.config'
import { openapiDocument } from '@baylet/dev/backend/openapiDocument'
import { REFUSAL_STATUS } from '@baylet/types'
import { productionSettings, ROOT } from '../../support/instance'

const read = (file) => readFileSync(`${ROOT}/${file}`, 'utf8')
const missingFrom = (file, names) => names.filter((name) => !read(file).includes(name))

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(JSON.parse(read('docs/openapi.json'))).toEqual(openapiDocument())
})

test('docs/api.md names every refusal code', () => {
  expect(missingFrom('docs/api.md', Object.keys(REFUSAL_STATUS))).toEqual([])
})

test.each(['docs/operations.md', 'backend/.env.example'])('%s names every setting', (file) => {
  const settings = readSettings({ ...productionSettings({ url: 'smtp://localhost' }), DATABASE_URL: 'postgres://' })
  expect(missingFrom(file, Object.keys(settings))).toEqual([])
})
