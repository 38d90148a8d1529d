import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/models/tables',
  out: './migrations',
  casing: 'snake_case',
})
