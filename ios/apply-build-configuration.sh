#!/bin/sh
# An Xcode build phase. Only a debug build may use plain HTTP, to reach Metro and the dev server.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to Metro and the dev server.' "$plist_path"
elif [ "$PREEN_MAPS_API_KEY" = "unset" ]; then
  echo "error: A release build requires PREEN_MAPS_API_KEY in ios/Local.xcconfig" >&2
  exit 1
fi
