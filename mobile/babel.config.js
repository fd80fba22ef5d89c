module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Rewrites Paper imports to single components, since Metro does not tree-shake.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
