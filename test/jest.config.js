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

const onPolyfills = {
  ...onNode('polyfills'),
  roots: ['<rootDir>/test/rules', '<rootDir>/test/mobile/intl'],
  setupFiles: ['<rootDir>/test/mobile/support/hermesIntl.ts', '<rootDir>/test/mobile/intl/everyLocale.ts'],
  transformIgnorePatterns: ['/node_modules/(?!@formatjs/)', '/locale-data/'],
}

const onPhone = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const scripts = '\\.[jt]sx?$'
  return {
    ...preset,
    displayName: platform,
    rootDir,
    roots: ['<rootDir>/test/mobile/native', '<rootDir>/test/mobile/screens'],
    setupFilesAfterEnv: [
      '<rootDir>/test/mobile/support/hermesIntl.ts',
      '<rootDir>/test/mobile/support/nativeModules.ts',
      '<rootDir>/test/mobile/support/device.ts',
      '<rootDir>/test/mobile/support/notifee.ts',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)': '<rootDir>/mobile/$1',
      // There is no XMLHttpRequest here, so requests reach the backend through Node.
      '^axios$': require.resolve('axios'),
      // Metro follows this folder's "react-native" field to the source, where Babel finds its worklets. Jest does not.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    transform: {
      ...preset.transform,
      [scripts]: ['babel-jest', { ...preset.transform[scripts][1], presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@formatjs|@gorhom|supercluster|kdbush|'),
      ),
      '/locale-data/',
    ],
  }
}

module.exports = {
  testTimeout: 60_000,
  // Each worker runs a server with its own connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(3, require('node:os').availableParallelism()),
  projects: [onNode('rules'), onNode('backend'), onPolyfills, onPhone('ios'), onPhone('android')],
}
