#!/usr/bin/env bash
# Runs the StarlingCore tests, then checks the syntax of every Swift file. Needs `swift` and `swiftc` on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

swift test --package-path StarlingCore --jobs 2

file_count=0
while IFS= read -r -d '' file; do
    swiftc -frontend -parse "$file"
    file_count=$((file_count + 1))
done < <(find Starling* -name .build -prune -o -name '*.swift' -print0)
echo "Parsed $file_count Swift files"
