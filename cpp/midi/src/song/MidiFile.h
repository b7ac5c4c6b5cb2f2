#pragma once

#include <vector>

#include "io/ByteReader.h"

namespace starling {

constexpr size_t kMaxMidiByteCount = 16'000'000;

/// The structure of a Standard MIDI File. `EventStream` reads its events.
struct MidiFile {
    /// Format 2 plays its tracks one after another. The other formats play them together.
    bool isSequential = false;
    /// 0 if the file counts SMPTE frames, whose length no tempo changes.
    int ticksPerBeat = 0;
    double initialSecondsPerTick = 0;
    /// These point into the parsed bytes.
    std::vector<Bytes> tracks;
};

/// Accepts a Standard MIDI File, also inside an RMID wrapper. Throws `Refusal`.
MidiFile parseMidiFile(Bytes bytes);

} // namespace starling
