const [onNode] = require('../jest.config').projects

module.exports = { ...onNode, displayName: 'native', roots: ['<rootDir>/test/native'], testTimeout: 20 * 60_000 }
