#!/bin/sh
# Runs the server's Python in server/.
cd "$(dirname "$0")/../server" || exit
if [ ! -x .venv/bin/pytest ]; then
  echo "The server's packages are missing. Run: poetry -C server install" >&2
  exit 1
fi
exec .venv/bin/python "$@"
