const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Takes the bottom sheet's `react-native` entry, as Metro does, so that the real sheet runs. */
module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    packageFilter: manifest =>
      manifest.name === '@gorhom/bottom-sheet'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
