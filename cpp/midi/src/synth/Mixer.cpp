#include "synth/Mixer.h"

#include <cmath>

// A filter needs its previous output, so the frames of one path cannot be filtered in parallel. The same
// frame of four paths can, so the mixer works on groups of up to four paths, one in each lane.

namespace starling {
namespace {

using Group = std::span<SignalPath* const>;
using GroupSamples = std::array<WeightedBlock, kLaneCount>;
using GroupBlocks = std::array<Block, kLaneCount>;

/// A filter's state decays into subnormal numbers during silence, and those are slow to compute with.
float flushToZero(float value) {
    return std::abs(value) < 1e-10f ? 0 : value;
}

/// Returns one value of each path, and 0 in the lanes that have no path.
template <typename GetValue>
Float4 gatherLanes(Group group, GetValue getValue) {
    const auto getLane = [&](size_t lane) { return lane < group.size() ? getValue(*group[lane]) : 0; };
    return Float4{getLane(0), getLane(1), getLane(2), getLane(3)};
}

GroupSamples readSamples(Group group) {
    GroupSamples samples;
    for (size_t lane = 0; lane < group.size(); ++lane) {
        group[lane]->player.readBlock(samples[lane]);
    }
    std::fill(samples.begin() + group.size(), samples.end(), WeightedBlock{});
    return samples;
}

LowPassFilter<Float4> gatherFilters(Group group) {
    return {
        .bandFeedback = gatherLanes(group, [](const SignalPath& path) { return path.filter.bandFeedback; }),
        .coupling = gatherLanes(group, [](const SignalPath& path) { return path.filter.coupling; }),
        .inputWeight = gatherLanes(group, [](const SignalPath& path) { return path.filter.inputWeight; }),
        .band = gatherLanes(group, [](const SignalPath& path) { return path.filter.band; }),
        .low = gatherLanes(group, [](const SignalPath& path) { return path.filter.low; }),
    };
}

GroupBlocks applyFiltersAndGains(Group group, const GroupSamples& samples) {
    LowPassFilter<Float4> filter = gatherFilters(group);
    Float4 gain = gatherLanes(group, [](const SignalPath& path) { return path.gain; });
    const Float4 targetGain = gatherLanes(group, [](const SignalPath& path) { return path.targetGain; });
    const Float4 gainStep = (targetGain - gain) * (1.0f / kBlockFrameCount);

    GroupBlocks blocks;
    for (int startFrame = 0; startFrame < kBlockFrameCount; startFrame += kLaneCount) {
        Float4x4 frameRows;
        for (int row = 0; row < kLaneCount; ++row) {
            const int frame = startFrame + row;
            const Float4 input =
                sumEachRow({samples[0][frame], samples[1][frame], samples[2][frame], samples[3][frame]});
            frameRows[row] = gain * filter.processFrame(input);
            gain += gainStep;
        }
        const Float4x4 pathRows = transposeRows(frameRows);
        for (int lane = 0; lane < kLaneCount; ++lane) {
            storeFloat4(&blocks[lane][startFrame], pathRows[lane]);
        }
    }

    for (size_t lane = 0; lane < group.size(); ++lane) {
        group[lane]->filter.band = flushToZero(filter.band[lane]);
        group[lane]->filter.low = flushToZero(filter.low[lane]);
        group[lane]->gain = targetGain[lane];
    }
    return blocks;
}

void addToBus(Group group, const GroupBlocks& blocks, float BusGains::*bus, Block& output) {
    const Float4 gains = gatherLanes(group, [bus](const SignalPath& path) { return path.busGains.*bus; });
    if (gains[0] + gains[1] + gains[2] + gains[3] == 0) {
        return;
    }
    for (int frame = 0; frame < kBlockFrameCount; ++frame) {
        output[frame] += (gains[0] * blocks[0][frame] + gains[1] * blocks[1][frame]) +
                         (gains[2] * blocks[2][frame] + gains[3] * blocks[3][frame]);
    }
}

} // namespace

MixBlock mixBlock(std::span<SignalPath* const> paths) {
    MixBlock mix{};
    while (!paths.empty()) {
        const Group group = paths.first(std::min<size_t>(paths.size(), kLaneCount));
        paths = paths.subspan(group.size());

        const GroupBlocks blocks = applyFiltersAndGains(group, readSamples(group));
        addToBus(group, blocks, &BusGains::left, mix.dry.left);
        addToBus(group, blocks, &BusGains::right, mix.dry.right);
        addToBus(group, blocks, &BusGains::reverb, mix.reverbSend);
        addToBus(group, blocks, &BusGains::chorus, mix.chorusSend);
    }
    return mix;
}

} // namespace starling
