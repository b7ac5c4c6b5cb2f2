#include "synth/LowPassFilter.h"

#include <numbers>

#include "audio/AudioBlock.h"
#include "synth/Units.h"

namespace starling {

float convertResonanceToQuality(float centibels) {
    // A resonance of 0 means a flat response, whose Q is 3.01 dB below 1.
    constexpr float kFlatResponseCentibels = 30.1f;
    return convertAttenuationToGain(kFlatResponseCentibels -
                                    std::clamp(centibels, 0.0f, kFullAttenuationCentibels));
}

void tuneFilter(LowPassFilter<float>& filter, float cutoffCents, float quality) {
    // The coefficients solve two trapezoidal integrators in a feedback loop for their next state.
    const float integratorGain =
        std::tan(std::numbers::pi_v<float> / kSampleRate * convertCentsToHertz(cutoffCents));
    const float scale = 2 / (1 + integratorGain * (integratorGain + 1 / quality));
    filter.bandFeedback = scale - 1;
    filter.coupling = scale * integratorGain;
    filter.inputWeight = filter.coupling * integratorGain;
}

} // namespace starling
