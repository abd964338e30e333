#!/bin/sh
# Exposes the values of .env as build settings. The entitlements read LINK_HOST.
set -e
cd "$(dirname "$0")"
ruby ../../../node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb .. Env.xcconfig
