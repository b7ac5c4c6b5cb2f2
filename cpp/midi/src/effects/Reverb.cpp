#include "effects/Reverb.h"

#include <cmath>

namespace starling {
namespace {

// Lengths in frames. They are prime, so that echoes rarely coincide, and longer than a block, so that no
// frame of a block depends on another.
constexpr std::array kDiffuserLengths{131, 211, 367};
constexpr std::array kLineLengths{1031, 1259, 1489, 1747, 2003, 2293, 2579, 2903};
constexpr size_t kLineCount = kLineLengths.size();

constexpr float kDiffusion = 0.6f;
/// The share of the adjacent frame in each echo, which makes high frequencies decay sooner.
constexpr float kDamping = 0.3f;
constexpr float kReverbGain = 0.7f;
/// An inaudible offset that keeps the feedback out of the slow subnormal range.
constexpr float kSubnormalGuard = 1e-12f;

using LineBlocks = std::array<Block, kLineCount>;

/// Spreads each line over all lines. It multiplies the amplitude by the square root of `kLineCount`.
void applyHadamardTransform(LineBlocks& blocks) {
    for (size_t stride = 1; stride < kLineCount; stride *= 2) {
        for (size_t line = 0; line < kLineCount; ++line) {
            if ((line & stride) != 0) {
                continue;
            }
            for (int frame = 0; frame < kBlockFrameCount; ++frame) {
                const float first = blocks[line][frame];
                const float second = blocks[line + stride][frame];
                blocks[line][frame] = first + second;
                blocks[line + stride][frame] = first - second;
            }
        }
    }
}

} // namespace

Reverb::Reverb() {
    for (const int length : kDiffuserLengths) {
        diffusers_.emplace_back(length);
    }
    for (const int length : kLineLengths) {
        const float decay = std::pow(0.001f, static_cast<float>(length) / kSampleRate / kReverbDecaySeconds);
        lines_.push_back({DelayLine(length), decay / std::sqrt(static_cast<float>(kLineCount))});
    }
}

void Reverb::processBlock(const Block& input, StereoBlock& output) {
    LineBlocks echoes;
    for (size_t line = 0; line < kLineCount; ++line) {
        const float* delayed = lines_[line].delay.getHistory();
        const float gain = lines_[line].gain;
        Block& side = line % 2 == 0 ? output.left : output.right;
        // Alternating signs cancel the echoes that both sides share, which widens the image.
        const float outputGain = line / 2 % 2 == 0 ? kReverbGain : -kReverbGain;
        for (int frame = 0; frame < kBlockFrameCount; ++frame) {
            echoes[line][frame] =
                gain * (1 - kDamping) * delayed[frame] + gain * kDamping * delayed[frame + 1];
            side[frame] += outputGain * echoes[line][frame];
        }
    }

    applyHadamardTransform(echoes);
    const Block diffused = diffuseInput(input);
    for (size_t line = 0; line < kLineCount; ++line) {
        for (int frame = 0; frame < kBlockFrameCount; ++frame) {
            echoes[line][frame] += diffused[frame];
        }
        lines_[line].delay.writeBlock(echoes[line]);
    }
}

/// Runs all-pass filters in series, which smear a click into a dense burst.
Block Reverb::diffuseInput(Block block) {
    for (DelayLine& diffuser : diffusers_) {
        const float* delayed = diffuser.getHistory();
        Block feedback;
        for (int frame = 0; frame < kBlockFrameCount; ++frame) {
            feedback[frame] = block[frame] + kDiffusion * delayed[frame] + kSubnormalGuard;
            block[frame] = delayed[frame] - kDiffusion * feedback[frame];
        }
        diffuser.writeBlock(feedback);
    }
    return block;
}

} // namespace starling
