#pragma once

#include "effects/DelayLine.h"

namespace starling {

/// Thickens a sound with one delayed copy on each side. The delays sweep slowly, which detunes the copies.
class Chorus {
  public:
    /// Adds the delayed copies of `input` to `output`.
    void processBlock(const Block& input, StereoBlock& output);

  private:
    static constexpr int kMinDelayFrames = kSampleRate * 10 / 1000;
    static constexpr int kMaxDelayFrames = kSampleRate * 16 / 1000;
    static constexpr int kHistoryFrameCount = kMaxDelayFrames + 2 * kBlockFrameCount;

    struct Tap {
        float delayFrames;
        /// The change of the delay in each frame. 0.004 detunes by 7 cents.
        float slope;
    };

    void addTap(Tap& tap, Block& output) const;

    DelayLine delay_{kHistoryFrameCount};
    Tap leftTap_{kMinDelayFrames, 0.004f};
    Tap rightTap_{kMaxDelayFrames, -0.0047f};
};

} // namespace starling
