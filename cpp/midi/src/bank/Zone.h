#pragma once

#include <vector>

#include "bank/Generator.h"
#include "bank/Modulator.h"

namespace starling {

/// The settings for a range of keys and velocities. A preset's zone plays an instrument, and an
/// instrument's zone plays a sample.
struct Zone {
    GeneratorTable<int16_t> generators;
    std::vector<Modulator> modulators;
    /// The index of the instrument or the sample.
    size_t targetIndex = 0;

    bool containsNote(int key, int velocity) const {
        return isInRange(Generator::KeyRange, key) && isInRange(Generator::VelocityRange, velocity);
    }

  private:
    /// A range has its minimum in the low byte and its maximum in the high byte.
    bool isInRange(Generator range, int value) const {
        const auto bounds = static_cast<uint16_t>(generators[range]);
        return value >= (bounds & 0xFF) && value <= (bounds >> 8);
    }
};

/// A preset's generators are added to the instrument's, so they default to 0.
Zone createDefaultPresetZone();
Zone createDefaultInstrumentZone();

} // namespace starling
