#!/bin/sh
# The last build phase of the GocTom target. Xcode passes its build settings in the environment.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

read_https_host() {
  sed -nE "s|^$1=[\"']?https://([A-Za-z0-9.-]+).*|\1|p" "$SRCROOT/../.env"
}

for setting_name in API_URL PUBLIC_URL; do
  if [ -z "$(read_https_host "$setting_name")" ]; then
    echo "error: $setting_name in .env must use https in a release" >&2
    exit 1
  fi
done

public_host=$(read_https_host PUBLIC_URL)
if [ "$APP_LINK_HOST" != "$public_host" ]; then
  echo "error: the build setting APP_LINK_HOST must be $public_host, but is $APP_LINK_HOST" >&2
  exit 1
fi

# Only a Debug build needs local networking, for Metro and the development API.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
