#pragma once

#include <span>

#include "audio/AudioBlock.h"
#include "synth/LowPassFilter.h"
#include "synth/SamplePlayer.h"

namespace starling {

struct BusGains {
    float left;
    float right;
    float reverb;
    float chorus;
};

/// The part of a voice that runs for every frame: sample, then filter, then gain, then the four buses.
struct SignalPath {
    SamplePlayer player;
    LowPassFilter<float> filter{};
    /// `gain` moves to `targetGain` over one block, because a jump would click.
    float gain = 0;
    float targetGain = 0;
    BusGains busGains{};
};

/// Runs each of `paths` for one block, and returns their sum. Most of a render's time is spent here.
MixBlock mixBlock(std::span<SignalPath* const> paths);

} // namespace starling
