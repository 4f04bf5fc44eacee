#!/bin/sh
# An Xcode build phase. Only a debug build may use plain HTTP, to reach Metro and the dev server.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ "$PREEN_MAPS_API_KEY" = "unset" ]; then
  echo "error: A release build requires PREEN_MAPS_API_KEY in ios/Local.xcconfig" >&2
  exit 1
fi
