#pragma once

#include <cstdint>
#include <ostream>
#include <vector>

#include "audio/AudioBlock.h"

namespace starling {

/// Writes a 16-bit stereo WAV file without seeking, so `output` can be a pipe.
class WavWriter {
  public:
    /// Writes the header. The caller must then write `frameCount` frames and call `flush`.
    WavWriter(std::ostream& output, uint32_t frameCount);

    void writeBlock(const StereoBlock& block);
    /// Throws std::runtime_error if a write has failed.
    void flush();

  private:
    std::ostream& output_;
    std::vector<int16_t> pendingPoints_;
};

} // namespace starling
