#pragma once

#include <array>

namespace starling {

constexpr int kSampleRate = 44'100;

/// Audio is computed in blocks of 1.5 ms. Events, envelopes and LFOs take effect once a block.
constexpr int kBlockFrameCount = 64;
constexpr float kBlockSeconds = static_cast<float>(kBlockFrameCount) / kSampleRate;

/// One channel of audio, with full scale at 1.
using Block = std::array<float, kBlockFrameCount>;

struct StereoBlock {
    Block left{};
    Block right{};

    /// Multiplies by a gain that moves linearly from `startGain` to `endGain`.
    void applyGainRamp(float startGain, float endGain) {
        const float gainStep = (endGain - startGain) / kBlockFrameCount;
        for (int frame = 0; frame < kBlockFrameCount; ++frame) {
            const float gain = startGain + gainStep * static_cast<float>(frame + 1);
            left[frame] *= gain;
            right[frame] *= gain;
        }
    }

    void applyGain(float gain) { applyGainRamp(gain, gain); }
};

/// The sum of all voices: the direct sound, and the inputs of the two effects.
struct MixBlock {
    StereoBlock dry;
    Block reverbSend;
    Block chorusSend;
};

} // namespace starling
