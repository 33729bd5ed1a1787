#!/bin/sh
# Tests --lan and mDNS between two computers made of network namespaces, so no packet leaves this one.
# It needs Linux with iproute2, which is why it is not part of `npm test`.
exec unshare --net --map-root-user vitest run --config "$(dirname "$0")/vitest.config.ts"
