#include "effects/Limiter.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace starling {
namespace {

constexpr float kRecoverySeconds = 0.25f;

float computeMaxGain(const StereoBlock& block) {
    float peak = kLimiterCeiling;
    for (int frame = 0; frame < kBlockFrameCount; ++frame) {
        peak = std::max(peak, std::max(std::abs(block.left[frame]), std::abs(block.right[frame])));
    }
    return kLimiterCeiling / peak;
}

} // namespace

StereoBlock Limiter::processBlock(const StereoBlock& input) {
    const float inputMaxGain = computeMaxGain(input);
    const float recoveredGain = gain_ + (1 - gain_) * kBlockSeconds / kRecoverySeconds;
    const float endGain = std::min({recoveredGain, delayedBlockMaxGain_, inputMaxGain});

    StereoBlock output = std::exchange(delayedBlock_, input);
    output.applyGainRamp(gain_, endGain);
    delayedBlockMaxGain_ = inputMaxGain;
    gain_ = endGain;
    return output;
}

} // namespace starling
