#!/bin/sh
set -e
[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/checkReleaseSettings.mjs "$LINK_HOST"

# Removes the exception that lets a debug build reach Metro and a local API without TLS.
plutil -replace NSAppTransportSecurity -json '{}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
