#pragma once

#include <algorithm>
#include <vector>

#include "audio/AudioBlock.h"

namespace starling {

/// Remembers the last `historyFrameCount` frames of a signal, contiguously, so that loops over them
/// vectorize.
class DelayLine {
  public:
    explicit DelayLine(size_t historyFrameCount)
        : frames_(2 * historyFrameCount + kBlockFrameCount), historyFrameCount_(historyFrameCount) {}

    /// Returns the history, oldest frame first. Its first block is the line's output.
    const float* getHistory() const { return frames_.data() + startIndex_; }

    void writeBlock(const Block& block) {
        if (startIndex_ + historyFrameCount_ + block.size() > frames_.size()) {
            std::copy_n(getHistory(), historyFrameCount_, frames_.data());
            startIndex_ = 0;
        }
        std::copy(block.begin(), block.end(), frames_.data() + startIndex_ + historyFrameCount_);
        startIndex_ += block.size();
    }

  private:
    std::vector<float> frames_;
    size_t historyFrameCount_;
    size_t startIndex_ = 0;
};

} // namespace starling
