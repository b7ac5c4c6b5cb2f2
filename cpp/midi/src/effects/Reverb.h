#pragma once

#include <vector>

#include "effects/DelayLine.h"

namespace starling {

/// The time in which the reverb falls by 60 dB at low frequencies.
constexpr float kReverbDecaySeconds = 1.8f;

/// Simulates a hall with a feedback delay network: eight delay lines, each of which feeds all the others.
class Reverb {
  public:
    Reverb();

    /// Adds the reverberation of `input` to `output`.
    void processBlock(const Block& input, StereoBlock& output);

  private:
    struct FeedbackLine {
        DelayLine delay;
        float gain;
    };

    Block diffuseInput(Block block);

    std::vector<DelayLine> diffusers_;
    std::vector<FeedbackLine> lines_;
};

} // namespace starling
