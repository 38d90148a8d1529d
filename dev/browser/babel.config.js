module.exports = require('@baylet/mobile/babel.config')
