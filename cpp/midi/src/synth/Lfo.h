#pragma once

#include "audio/AudioBlock.h"
#include "synth/Units.h"

namespace starling {

/// A low-frequency oscillator for vibrato and tremolo: a triangle wave from -1 to 1 that first rises from 0.
class Lfo {
  public:
    explicit Lfo(float delayTimecents) : remainingDelaySeconds_(convertTimecentsToSeconds(delayTimecents)) {}

    void setFrequency(float cents) {
        phasePerBlock_ =
            kPeriod * convertCentsToHertz(std::clamp(cents, -16'000.0f, 4500.0f)) * kBlockSeconds;
    }

    /// Moves on by one block, and returns the output at its end.
    float advanceBlock() {
        if (remainingDelaySeconds_ > kBlockSeconds) {
            remainingDelaySeconds_ -= kBlockSeconds;
            return 0;
        }
        phase_ += phasePerBlock_;
        if (phase_ >= kPeriod / 2) {
            phase_ -= kPeriod;
        }
        return 1 - std::abs(phase_);
    }

  private:
    /// The phase runs from -2 to 2, with the peak at 0.
    static constexpr float kPeriod = 4;

    float remainingDelaySeconds_;
    float phase_ = -1;
    float phasePerBlock_ = 0;
};

} // namespace starling
