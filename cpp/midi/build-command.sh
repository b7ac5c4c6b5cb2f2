#!/bin/sh
# Prints the path of render-midi, after building it if the sources have changed.
# Parallel callers need no lock: each builds in its own directory, and the final rename is atomic.
set -eu
cd "$(dirname "$0")"

checksum=$(find CMakeLists.txt cli src -type f | LC_ALL=C sort | xargs cat | cksum | tr ' ' '-')
output_directory="$(cd ../.. && pwd)/build/midi/command"
executable="$output_directory/render-midi-$checksum"

if [ ! -x "$executable" ]; then
    mkdir -p "$output_directory"
    build_directory=$(mktemp -d "$output_directory/build-XXXXXX")
    trap 'rm -rf "$build_directory"' EXIT
    if ! { cmake -S . -B "$build_directory" && cmake --build "$build_directory" --parallel 2; } >&2; then
        echo 'Building render-midi failed. MIDI playback needs CMake and a C++20 compiler.' >&2
        exit 1
    fi
    mv -f "$build_directory/render-midi" "$executable"
fi
echo "$executable"
