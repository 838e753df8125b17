module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's index to the single components, so that the rest is left out.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
