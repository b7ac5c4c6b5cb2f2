#include "effects/Chorus.h"

namespace starling {
namespace {

constexpr float kChorusGain = 0.9f;

} // namespace

void Chorus::processBlock(const Block& input, StereoBlock& output) {
    delay_.writeBlock(input);
    addTap(leftTap_, output.left);
    addTap(rightTap_, output.right);
}

void Chorus::addTap(Tap& tap, Block& output) const {
    const float* history = delay_.getHistory();
    const float speed = 1 - tap.slope;
    float position = kHistoryFrameCount - kBlockFrameCount - tap.delayFrames;
    for (float& value : output) {
        const int index = static_cast<int>(position);
        const float fraction = position - static_cast<float>(index);
        value += kChorusGain * (history[index] + fraction * (history[index + 1] - history[index]));
        position += speed;
    }
    tap.delayFrames += tap.slope * kBlockFrameCount;
    if (tap.slope > 0 ? tap.delayFrames > kMaxDelayFrames : tap.delayFrames < kMinDelayFrames) {
        tap.slope = -tap.slope;
    }
}

} // namespace starling
