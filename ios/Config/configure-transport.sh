#!/bin/sh
# Xcode build phase. Only a debug build may use cleartext, and only on the local network.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

case "${FULMARA_SERVER_URL:-}" in
  https://?*) ;;
  *)
    echo "error: FULMARA_SERVER_URL must start with https://, got '${FULMARA_SERVER_URL:-}'" >&2
    exit 1
    ;;
esac
