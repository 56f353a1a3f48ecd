#!/bin/sh
# An Xcode build phase. Checks a release's settings, and restricts it to HTTPS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

case "${CHEVET_SERVER_URL:-}" in
  https://?*) ;;
  *)
    echo "error: A release needs CHEVET_SERVER_URL to be an https URL, but it is \"${CHEVET_SERVER_URL:-}\"" >&2
    exit 1
    ;;
esac

if [ "$PLATFORM_NAME" = iphoneos ] && [ -z "${DEVELOPMENT_TEAM:-}" ]; then
  echo "error: A release needs the signing setting DEVELOPMENT_TEAM" >&2
  exit 1
fi

# Only debug builds reach Metro and the development server over HTTP.
/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
