// Read by Jest only: Metro applies the same preset to each Expo project by default.
module.exports = { presets: ['babel-preset-expo'] };
