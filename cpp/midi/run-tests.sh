#!/bin/sh
# Builds the renderer's tests with sanitizers, and runs them. Arguments are passed to ctest.
set -eu
cd "$(dirname "$0")"
build_directory=../../build/midi/tests

cmake -S . -B "$build_directory" --log-level=WARNING -DSTARLING_MIDI_TESTS=ON -DSTARLING_MIDI_SANITIZERS=ON
cmake --build "$build_directory" --parallel 2 --target midi-tests
ctest --test-dir "$build_directory" --parallel 2 --output-on-failure --no-tests=error "$@"
