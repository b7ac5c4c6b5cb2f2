#pragma once

#include "audio/AudioBlock.h"

namespace starling {

/// 1 dB below full scale.
constexpr float kLimiterCeiling = 0.891f;

/// Keeps peaks below `kLimiterCeiling`. It delays the audio by one block, to lower the gain before a peak.
class Limiter {
  public:
    /// Takes `input`, and returns the block before it.
    StereoBlock processBlock(const StereoBlock& input);

  private:
    StereoBlock delayedBlock_;
    float delayedBlockMaxGain_ = 1;
    float gain_ = 1;
};

} // namespace starling
