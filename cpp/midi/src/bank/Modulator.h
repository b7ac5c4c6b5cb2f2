#pragma once

#include <vector>

#include "bank/Generator.h"

namespace starling {

enum class SourceCurve { Linear, Concave, Convex, Switch };

/// The inputs of a modulator other than MIDI controllers.
enum class SourceInput {
    None = 0,
    Velocity = 2,
    Key = 3,
    KeyPressure = 10,
    ChannelPressure = 13,
    PitchBend = 14,
    PitchBendRange = 16,
};

/// An input and its mapping to 0..1 or -1..1, packed as in SoundFont 2.04, section 8.2.
struct ModulatorSource {
    static constexpr uint16_t kControllerFlag = 0x0080;
    static constexpr uint16_t kDescendingFlag = 0x0100;
    static constexpr uint16_t kBipolarFlag = 0x0200;
    static constexpr int kCurveShift = 10;

    uint16_t bits = 0;

    /// A controller number if `isController`, and otherwise a `SourceInput`.
    uint8_t getIndex() const { return bits & 0x7F; }
    bool isController() const { return (bits & kControllerFlag) != 0; }
    bool isDescending() const { return (bits & kDescendingFlag) != 0; }
    bool isBipolar() const { return (bits & kBipolarFlag) != 0; }
    bool isNone() const { return !isController() && getIndex() == 0; }
    SourceCurve getCurve() const { return static_cast<SourceCurve>(bits >> kCurveShift); }

    bool operator==(const ModulatorSource&) const = default;
};

/// Adds `amount` times the values of both sources to the generator `destination`.
struct Modulator {
    ModulatorSource source;
    Generator destination;
    int16_t amount;
    ModulatorSource amountSource{};
    bool isAbsolute = false;
};

/// False for unknown sources and destinations, and for modulators that are linked to other modulators.
bool isSupportedModulator(const Modulator& modulator);

/// Replaces the modulator with the same sources and destination, or else appends `modulator`.
void setModulator(std::vector<Modulator>& modulators, const Modulator& modulator);

/// Returns the modulators that every instrument has unless it replaces them.
std::vector<Modulator> createDefaultModulators();

} // namespace starling
