#pragma once

#include <map>
#include <utility>
#include <vector>

#include "bank/Zone.h"
#include "io/ByteReader.h"

namespace starling {

/// The bank number under which a SoundFont keeps its drum kits.
constexpr int kDrumBankNumber = 128;

/// A recording. Its positions are indexes into the bank's points, and each end is exclusive.
struct Sample {
    uint32_t start;
    uint32_t end;
    uint32_t loopStart;
    uint32_t loopEnd;
    uint32_t sampleRate;
    uint8_t rootKey;
    int8_t correctionCents;
};

using Instrument = std::vector<Zone>;
using Preset = std::vector<Zone>;

/// One sample that a note plays, with the two zones that selected it.
struct Layer {
    const Zone* presetZone;
    const Zone* instrumentZone;
    const Sample* sample;
};

struct SoundBank {
    /// The 16-bit little-endian points of all samples, inside the parsed bytes.
    Bytes points;
    std::vector<Sample> samples;
    std::vector<Instrument> instruments;
    /// By bank number and program.
    std::map<std::pair<int, int>, Preset> presets;

    /// Falls back to bank 0 or kit 0, then to the first preset of the same kind. Returns null if there is
    /// none.
    const Preset* findPreset(int bankNumber, int program) const;
    std::vector<Layer> findLayers(const Preset& preset, int key, int velocity) const;
};

} // namespace starling
