#include "bank/SoundBank.h"

namespace starling {
namespace {

constexpr size_t kMaxLayersPerNote = 32;

} // namespace

const Preset* SoundBank::findPreset(int bankNumber, int program) const {
    const bool isDrumKit = bankNumber == kDrumBankNumber;
    const int baseBankNumber = isDrumKit ? kDrumBankNumber : 0;
    for (const int candidate : {bankNumber, baseBankNumber}) {
        if (const auto entry = presets.find({candidate, program}); entry != presets.end()) {
            return &entry->second;
        }
    }
    const auto first = presets.lower_bound({baseBankNumber, 0});
    if (first == presets.end()) {
        return nullptr;
    }
    const auto& [presetId, preset] = *first;
    return (presetId.first == kDrumBankNumber) == isDrumKit ? &preset : nullptr;
}

std::vector<Layer> SoundBank::findLayers(const Preset& preset, int key, int velocity) const {
    std::vector<Layer> layers;
    for (const Zone& presetZone : preset) {
        if (!presetZone.containsNote(key, velocity)) {
            continue;
        }
        for (const Zone& instrumentZone : instruments[presetZone.targetIndex]) {
            if (instrumentZone.containsNote(key, velocity) && layers.size() < kMaxLayersPerNote) {
                layers.push_back({&presetZone, &instrumentZone, &samples[instrumentZone.targetIndex]});
            }
        }
    }
    return layers;
}

} // namespace starling
