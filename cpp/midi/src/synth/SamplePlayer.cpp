#include "synth/SamplePlayer.h"

namespace starling {
namespace {

constexpr int kLoopAlways = 1;
constexpr int kLoopUntilRelease = 3;
constexpr int64_t kPointsPerCoarseOffset = 32'768;
constexpr float kMaxPointsPerFrame = 1024;

constexpr int kFractionBits = 32;
constexpr int64_t kOnePoint = int64_t{1} << kFractionBits;
constexpr int kWeightIndexBits = 8;
/// The full scale of the result of `loadInt16x4`.
constexpr float kLoadedFullScale = int64_t{1} << 31;

/// The Catmull-Rom spline, at `fraction` of the way from the second point to the third.
Float4 computeCubicWeights(float fraction) {
    const Float4 cubic{-0.5f, 1.5f, -1.5f, 0.5f};
    const Float4 quadratic{1, -2.5f, 2, -0.5f};
    const Float4 linear{-0.5f, 0, 0.5f, 0};
    const Float4 constant{0, 1, 0, 0};
    return ((cubic * fraction + quadratic) * fraction + linear) * fraction + constant;
}

/// The weights of the four points, for each fractional position.
const auto kWeights = [] {
    std::array<Float4, 1 << kWeightIndexBits> table;
    for (size_t index = 0; index < table.size(); ++index) {
        table[index] = computeCubicWeights(static_cast<float>(index) / table.size()) / kLoadedFullScale;
    }
    return table;
}();

int64_t getFirstIndex(int64_t position) {
    return position >> kFractionBits;
}

Float4 getWeights(int64_t position) {
    return kWeights[static_cast<uint32_t>(position) >> (kFractionBits - kWeightIndexBits)];
}

} // namespace

SamplePlayer::SamplePlayer(Bytes bankPoints, const Layer& layer, const VoiceParameters& parameters)
    : points_(bankPoints.data() + layer.sample->start * sizeof(int16_t)) {
    using enum Generator;
    const Sample& sample = *layer.sample;
    // The parser has checked the sample's own bounds, so clamping to them makes every read safe.
    const auto computeIndex = [&](int64_t bankIndex, Generator fineOffset, Generator coarseOffset) {
        const int64_t offset = static_cast<int64_t>(parameters[fineOffset]) +
                               static_cast<int64_t>(parameters[coarseOffset]) * kPointsPerCoarseOffset;
        return std::clamp<int64_t>(bankIndex + offset, sample.start, sample.end) - sample.start;
    };
    position_ = (computeIndex(sample.start, StartOffset, CoarseStartOffset) - 1) * kOnePoint;
    end_ = computeIndex(sample.end, EndOffset, CoarseEndOffset);
    loopStart_ = computeIndex(sample.loopStart, LoopStartOffset, CoarseLoopStartOffset);
    loopEnd_ = computeIndex(sample.loopEnd, LoopEndOffset, CoarseLoopEndOffset);

    const int loopMode = layer.instrumentZone->generators[LoopMode] & 3;
    loopsAfterRelease_ = loopMode == kLoopAlways;
    setLooping((loopMode == kLoopAlways || loopMode == kLoopUntilRelease) && loopStart_ < loopEnd_);
}

void SamplePlayer::setSpeed(float pointsPerFrame) {
    step_ = static_cast<int64_t>(std::min(kMaxPointsPerFrame, pointsPerFrame) * kOnePoint);
}

void SamplePlayer::handleRelease() {
    setLooping(isLooping_ && loopsAfterRelease_);
}

bool SamplePlayer::hasEnded() const {
    return !isLooping_ && getFirstIndex(position_) >= end_;
}

void SamplePlayer::readBlock(WeightedBlock& output) {
    if (position_ >= 0 && getFirstIndex(position_ + kBlockFrameCount * step_) < contiguousEnd_) {
        readContiguousBlock(output);
        return;
    }
    for (Float4& frame : output) {
        const Float4 points = readPoints();
        frame = points * getWeights(position_);
        position_ += step_;
    }
}

void SamplePlayer::setLooping(bool isLooping) {
    isLooping_ = isLooping;
    contiguousEnd_ = (isLooping ? loopEnd_ : end_) - (kLaneCount - 1);
}

/// The common case of `readBlock`, in which no point crosses a boundary.
void SamplePlayer::readContiguousBlock(WeightedBlock& output) {
    int64_t position = position_;
#pragma GCC unroll 4
    for (Float4& frame : output) {
        frame = loadInt16x4(points_ + getFirstIndex(position) * sizeof(int16_t)) * getWeights(position);
        position += step_;
    }
    position_ = position;
}

/// Returns the four points at the current position, wherever they are.
inline Float4 SamplePlayer::readPoints() {
    if (position_ >= 0 && getFirstIndex(position_) < contiguousEnd_) [[likely]] {
        return loadInt16x4(points_ + getFirstIndex(position_) * sizeof(int16_t));
    }
    if (isLooping_ && getFirstIndex(position_) >= loopEnd_) {
        const int64_t loopPosition = loopStart_ * kOnePoint;
        position_ = loopPosition + (position_ - loopPosition) % ((loopEnd_ - loopStart_) * kOnePoint);
    }
    const int64_t index = getFirstIndex(position_);
    const std::array points{readPoint(index), readPoint(index + 1), readPoint(index + 2),
                            readPoint(index + 3)};
    return loadInt16x4(points.data());
}

/// An `index` past the loop wraps into it. Outside the sample there is silence.
int16_t SamplePlayer::readPoint(int64_t index) const {
    while (isLooping_ && index >= loopEnd_) {
        index -= loopEnd_ - loopStart_;
    }
    int16_t point = 0;
    if (index >= 0 && (isLooping_ || index < end_)) {
        std::memcpy(&point, points_ + index * sizeof(point), sizeof(point));
    }
    return point;
}

} // namespace starling
