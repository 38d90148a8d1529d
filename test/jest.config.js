const path = require('node:path')

const rootDir = path.join(__dirname, '..')

const onNode = (name) => ({
  displayName: name,
  rootDir,
  roots: [`<rootDir>/test/${name}`],
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'] },
    ],
  },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(jose|nanoid)/)'],
})

module.exports = {
  testTimeout: 60_000,
  // Each worker runs a server with its own connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(3, require('node:os').availableParallelism()),
  projects: [onNode('rules'), onNode('backend')],
}
