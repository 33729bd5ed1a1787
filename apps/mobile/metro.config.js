const { join, sep } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const OWN_SOURCE = join(__dirname, 'src', sep);

const config = withNativewind(getDefaultConfig(__dirname), {
  disableTypeScriptGeneration: true,
});
const resolveWithClassNames = config.resolver.resolveRequest;

// NativeWind swaps `react-native` for a shim that lacks exports which Expo imports, so a phone
// would crash at launch. Only the app's own source uses `className`, so only it gets the shim.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isOwnSource = context.originModulePath.startsWith(OWN_SOURCE);
  const isSetupCheck = moduleName.includes('react-native-css-metro-override');
  return isOwnSource || isSetupCheck
    ? resolveWithClassNames(context, moduleName, platform)
    : context.resolveRequest(context, moduleName, platform);
};

module.exports = config;
