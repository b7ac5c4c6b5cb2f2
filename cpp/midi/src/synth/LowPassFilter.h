#pragma once

namespace starling {

/// A two-pole resonant low-pass filter in state-variable form, which stays stable while its cutoff moves.
/// `Value` is `float` for one voice, or `Float4` for four voices at once.
template <typename Value>
struct LowPassFilter {
    Value bandFeedback{};
    Value coupling{};
    Value inputWeight{};
    Value band{};
    Value low{};

    Value processFrame(Value input) {
        const Value previousLow = low;
        const Value difference = input - low;
        low = low + coupling * band + inputWeight * difference;
        band = bandFeedback * band + coupling * difference;
        return (previousLow + low) * 0.5f;
    }
};

/// Converts the height of the resonance peak to the filter's quality factor (Q).
float convertResonanceToQuality(float centibels);

void tuneFilter(LowPassFilter<float>& filter, float cutoffCents, float quality);

} // namespace starling
