const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Sentry adds the debug id that matches a bundle to its source map.
module.exports = withSentryConfig(getDefaultConfig(__dirname));
