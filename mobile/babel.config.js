// Tests get the syntax that Hermes gets, and load a module on first use as Metro has the app do.
const LIKE_THE_BUNDLE = {
  unstable_transformProfile: 'hermes-stable',
  // Test helpers add their hooks as they load.
  lazyImports: (name) => !name.includes('testing'),
};

const BUNDLE = {
  // Babel turns imports into requires, as in bare React Native. Expo's own way writes a getter for each constant.
  disableImportExportTransform: false,
  // FlashList requires react-native-web's index, which would start every component that it exports.
  web: { lazyImports: (name) => name.startsWith('./exports/') },
};

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? LIKE_THE_BUNDLE : BUNDLE]],
  // Rewrites imports from Paper's index to the single components, so that the rest is left out.
  plugins: api.env('development') ? [] : ['react-native-paper/babel'],
});
