const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// NativeWind's default rem of 14 points would shrink every rem-based class on phones.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
