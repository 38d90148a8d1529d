import { readFile } from 'node:fs/promises'
import { build } from 'esbuild'

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

// Baylet's own packages are TypeScript, and of these libraries it uses a small part: the rest would only fill memory.
const COMPILED_IN = /^(@baylet\/.+|drizzle-orm|i18n-js|ical-generator|jose|nanoid|uuid|zod)$/

await build({
  entryPoints: ['src/index.ts', 'src/server.ts', 'src/commands/operator.ts', 'src/commands/importAddresses.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  external: Object.keys(dependencies).filter((name) => !COMPILED_IN.test(name)),
  platform: 'node',
  target: 'node20',
  // V8 keeps the source in memory. Names stay, and lines stay short, for the stacks in the log.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 120,
  // As `require`, so that Node's loader of ES modules is never started.
  supported: { 'dynamic-import': false },
  // Node 20 lacks this global, and without it pg loads all of `fetch`, 3 MB, to find out where it runs.
  banner: { js: `'use strict'; globalThis.navigator ??= { userAgent: 'Node.js/20' };` },
  sourcemap: true,
  logLevel: 'warning',
})
