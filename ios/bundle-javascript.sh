#!/bin/bash
# Runs in Xcode's "Bundle React Native code and images" phase.
set -e

if [[ "$CONFIGURATION" == Release ]]; then
  (cd "$SRCROOT/.." && "$NODE_BINARY" --import tsx scripts/checkReleaseSettings.ts)
fi

if [[ -z "$SENTRY_AUTH_TOKEN" ]]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

# Sentry's script runs React Native's, then uploads the source map.
/bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" \
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
