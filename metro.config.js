const { withNativeWind } = require('nativewind/metro');

const createBaseConfig = require('./metro.base');

// NativeWind's default rem is 14, which would shrink the 4-point spacing scale.
module.exports = withNativeWind(createBaseConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
