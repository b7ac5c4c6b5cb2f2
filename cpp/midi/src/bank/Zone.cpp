#include "bank/Zone.h"

namespace starling {

Zone createDefaultPresetZone() {
    constexpr int16_t kFullRange = 127 << 8;
    Zone zone;
    zone.generators[Generator::KeyRange] = kFullRange;
    zone.generators[Generator::VelocityRange] = kFullRange;
    return zone;
}

Zone createDefaultInstrumentZone() {
    using enum Generator;
    constexpr int16_t kOneMillisecond = -12'000;
    constexpr int16_t kTwentyKilohertz = 13'500;
    constexpr int16_t kUnset = -1;

    Zone zone = createDefaultPresetZone();
    for (const Generator time : {ModulationLfoDelay, VibratoLfoDelay, ModulationDelay, ModulationAttack,
                                 ModulationHold, ModulationDecay, ModulationRelease, VolumeDelay,
                                 VolumeAttack, VolumeHold, VolumeDecay, VolumeRelease}) {
        zone.generators[time] = kOneMillisecond;
    }
    for (const Generator generator : {FixedKey, FixedVelocity, RootKey}) {
        zone.generators[generator] = kUnset;
    }
    zone.generators[FilterCutoff] = kTwentyKilohertz;
    zone.generators[CentsPerKey] = 100;
    zone.modulators = createDefaultModulators();
    return zone;
}

} // namespace starling
