module.exports = {
  presets: ['babel-preset-expo'],
  // Excludes unused Paper components from production bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
