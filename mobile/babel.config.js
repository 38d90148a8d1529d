module.exports = {
  presets: ['babel-preset-expo'],
  // Ships only the parts of Paper that are imported, and so not its icon font.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
