module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the Paper components that the app doesn't use out of the bundle.
  plugins: ['react-native-paper/babel'],
};
