module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Keeps Paper's unused components out of the bundle.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
