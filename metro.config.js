const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

function expandSourceAlias(moduleName) {
  return moduleName.startsWith('@/')
    ? path.join(__dirname, 'src', moduleName.slice(2))
    : moduleName;
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(context, expandSourceAlias(moduleName), platform),
  },
});
