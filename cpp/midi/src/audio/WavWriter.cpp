#include "audio/WavWriter.h"

#include <algorithm>
#include <cmath>
#include <stdexcept>

namespace starling {
namespace {

constexpr uint16_t kOutputChannelCount = 2;
constexpr uint16_t kBytesPerFrame = kOutputChannelCount * sizeof(int16_t);
constexpr size_t kPointsPerWrite = 65'536;

template <typename Integer>
void writeInteger(std::ostream& output, Integer value) {
    output.write(reinterpret_cast<const char*>(&value), sizeof(value));
}

int16_t convertToPoint(float value) {
    constexpr float kFullScale = 32'767;
    const float rounded = value * kFullScale + std::copysign(0.5f, value);
    return static_cast<int16_t>(std::min(kFullScale, std::max(-kFullScale, rounded)));
}

} // namespace

WavWriter::WavWriter(std::ostream& output, uint32_t frameCount) : output_(output) {
    constexpr uint32_t kRemainingHeaderSize = 36;
    constexpr uint32_t kFormatChunkSize = 16;
    constexpr uint16_t kPcmFormat = 1;
    constexpr uint16_t kBitDepth = 16;
    const uint32_t dataSize = frameCount * kBytesPerFrame;
    output << "RIFF";
    writeInteger(output, kRemainingHeaderSize + dataSize);
    output << "WAVEfmt ";
    writeInteger(output, kFormatChunkSize);
    writeInteger(output, kPcmFormat);
    writeInteger(output, kOutputChannelCount);
    writeInteger<uint32_t>(output, kSampleRate);
    writeInteger<uint32_t>(output, kSampleRate * kBytesPerFrame);
    writeInteger(output, kBytesPerFrame);
    writeInteger(output, kBitDepth);
    output << "data";
    writeInteger(output, dataSize);
}

void WavWriter::writeBlock(const StereoBlock& block) {
    std::array<int16_t, kOutputChannelCount * kBlockFrameCount> points;
    for (int frame = 0; frame < kBlockFrameCount; ++frame) {
        points[2 * frame] = convertToPoint(block.left[frame]);
        points[2 * frame + 1] = convertToPoint(block.right[frame]);
    }
    pendingPoints_.insert(pendingPoints_.end(), points.begin(), points.end());
    if (pendingPoints_.size() >= kPointsPerWrite) {
        flush();
    }
}

void WavWriter::flush() {
    output_.write(reinterpret_cast<const char*>(pendingPoints_.data()),
                  static_cast<std::streamsize>(pendingPoints_.size() * sizeof(int16_t)));
    pendingPoints_.clear();
    if (!output_.flush()) {
        throw std::runtime_error("Writing the WAV output failed");
    }
}

} // namespace starling
