#pragma once

#include "effects/Chorus.h"
#include "effects/Limiter.h"
#include "effects/Reverb.h"

namespace starling {

/// Turns the sum of the voices into the final stereo signal.
class OutputStage {
  public:
    explicit OutputStage(bool hasEffects) : hasEffects_(hasEffects) {}

    StereoBlock processBlock(const MixBlock& mix) {
        StereoBlock block = mix.dry;
        if (hasEffects_) {
            reverb_.processBlock(mix.reverbSend, block);
            chorus_.processBlock(mix.chorusSend, block);
        }
        block.applyGain(hasEffects_ ? kPlaybackGain : kDryGain);
        return limiter_.processBlock(block);
    }

  private:
    /// Keeps a typical song below the limiter, so that its dynamics are unchanged.
    static constexpr float kDryGain = 0.2f;
    /// Brings a typical song near the level of recorded music.
    static constexpr float kPlaybackGain = 0.56f;

    bool hasEffects_;
    Reverb reverb_;
    Chorus chorus_;
    Limiter limiter_;
};

} // namespace starling
