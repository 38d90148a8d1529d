import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { openapiDocument } from './backend/openapiDocument'

writeFileSync(path.join(__dirname, '../docs/openapi.json'), `${JSON.stringify(openapiDocument(), null, 2)}\n`)
console.log('Wrote docs/openapi.json')
