#pragma once

#include <array>
#include <cstddef>
#include <cstdint>

namespace starling {

/// A generator is one parameter of a sound. The numbers are those of SoundFont 2.04, section 8.1.2.
/// Pitches and frequencies are in cents, levels in centibels, times in timecents and shares in 0.1%.
enum class Generator : uint16_t {
    StartOffset = 0,
    EndOffset = 1,
    LoopStartOffset = 2,
    LoopEndOffset = 3,
    CoarseStartOffset = 4,
    ModulationLfoToPitch = 5,
    VibratoLfoToPitch = 6,
    ModulationEnvelopeToPitch = 7,
    FilterCutoff = 8,
    FilterResonance = 9,
    ModulationLfoToCutoff = 10,
    ModulationEnvelopeToCutoff = 11,
    CoarseEndOffset = 12,
    ModulationLfoToVolume = 13,
    ChorusSend = 15,
    ReverbSend = 16,
    Pan = 17,
    ModulationLfoDelay = 21,
    ModulationLfoFrequency = 22,
    VibratoLfoDelay = 23,
    VibratoLfoFrequency = 24,
    ModulationDelay = 25,
    ModulationAttack = 26,
    ModulationHold = 27,
    ModulationDecay = 28,
    ModulationSustain = 29,
    ModulationRelease = 30,
    KeyToModulationHold = 31,
    KeyToModulationDecay = 32,
    VolumeDelay = 33,
    VolumeAttack = 34,
    VolumeHold = 35,
    VolumeDecay = 36,
    VolumeSustain = 37,
    VolumeRelease = 38,
    KeyToVolumeHold = 39,
    KeyToVolumeDecay = 40,
    InstrumentIndex = 41,
    KeyRange = 43,
    VelocityRange = 44,
    CoarseLoopStartOffset = 45,
    FixedKey = 46,
    FixedVelocity = 47,
    Attenuation = 48,
    CoarseLoopEndOffset = 50,
    CoarseTuning = 51,
    FineTuning = 52,
    SampleIndex = 53,
    LoopMode = 54,
    CentsPerKey = 56,
    ExclusiveClass = 57,
    RootKey = 58,
};

constexpr size_t kGeneratorCount = 59;

constexpr bool isKnownGenerator(Generator generator) {
    return static_cast<size_t>(generator) < kGeneratorCount;
}

/// One `Value` for each generator.
template <typename Value>
struct GeneratorTable {
    std::array<Value, kGeneratorCount> values{};

    Value& operator[](Generator generator) { return values[static_cast<size_t>(generator)]; }
    Value operator[](Generator generator) const { return values[static_cast<size_t>(generator)]; }
};

} // namespace starling
