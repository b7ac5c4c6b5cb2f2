#pragma once

#include "audio/AudioBlock.h"
#include "audio/Float4.h"
#include "synth/Modulation.h"

namespace starling {

/// For each frame, four weighted points whose sum is its value. The mixer sums those of four voices at once.
using WeightedBlock = std::array<Float4, kBlockFrameCount>;

/// Steps through a sample at any speed, following its loop. A position between two points is interpolated
/// with a cubic curve through the four points around it.
class SamplePlayer {
  public:
    SamplePlayer(Bytes bankPoints, const Layer& layer, const VoiceParameters& parameters);

    void setSpeed(float pointsPerFrame);
    /// Lets a sample that loops only until the note's release play on to its end.
    void handleRelease();
    bool hasEnded() const;
    void readBlock(WeightedBlock& output);

  private:
    void setLooping(bool isLooping);
    void readContiguousBlock(WeightedBlock& output);
    Float4 readPoints();
    int16_t readPoint(int64_t index) const;

    /// The sample's first point. All indexes count from it.
    const uint8_t* points_;
    /// In fixed point. It refers to the first of the four points, which is one before the audible position.
    int64_t position_;
    int64_t step_ = 0;
    /// Four points that start below this index cross neither the end of the loop nor that of the sample.
    int64_t contiguousEnd_;
    int64_t end_;
    int64_t loopStart_;
    int64_t loopEnd_;
    bool isLooping_;
    bool loopsAfterRelease_;
};

} // namespace starling
