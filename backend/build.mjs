import { readFile, rm } from 'node:fs/promises'
import { build } from 'esbuild'

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: ['src/index.ts', 'src/server.ts', 'src/setup/operator.ts', 'src/setup/importAddresses.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // Baylet's own packages are TypeScript, so they are compiled in.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@baylet/')),
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
})
