module.exports = {
  presets: ['babel-preset-expo'],
  // Metro does not tree-shake, so Paper's plugin rewrites each import of its index to the one component.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
