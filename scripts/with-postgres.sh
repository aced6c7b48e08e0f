#!/bin/sh
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster:
#   scripts/with-postgres.sh npx jest server
set -eu

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

# Debian keeps the server's programs off the PATH.
for folder in /usr/lib/postgresql/*/bin; do PATH="$folder:$PATH"; done
if ! command -v initdb >/dev/null; then
  echo "$0: PostgreSQL is not installed (apt-get install postgresql)." >&2
  exit 1
fi

cluster=$(mktemp -d /tmp/paper-tape-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
as_owner() (
  cd "$cluster"
  if [ "$(id -u)" -eq 0 ]; then
    exec setpriv --reuid=nobody --regid="$(id -g nobody)" --clear-groups "$@"
  fi
  exec "$@"
)

clean_up() {
  if [ -f "$cluster/data/postmaster.pid" ]; then
    as_owner pg_ctl stop -D data -m immediate >/dev/null
  fi
  rm -rf "$cluster"
}
trap clean_up EXIT
trap 'exit 130' INT
trap 'exit 143' TERM

if [ "$(id -u)" -eq 0 ]; then chown nobody "$cluster"; fi
as_owner initdb -D data -U relay -A trust -E UTF8 --no-locale --no-sync >/dev/null
# A socket in a private folder: no port to clash on, and nobody else can connect.
if ! as_owner pg_ctl start -D data -l log -w -o "-h '' -k $cluster -p 5432" >/dev/null; then
  cat "$cluster/log" >&2
  exit 1
fi

TEST_DATABASE_URL="postgres://relay@localhost:5432/postgres?host=$cluster" "$@"
