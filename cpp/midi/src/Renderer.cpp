#include "Renderer.h"

#include <cmath>
#include <stdexcept>

#include "audio/WavWriter.h"
#include "bank/SoundFontParser.h"
#include "effects/OutputStage.h"
#include "song/EventStream.h"
#include "synth/Synthesizer.h"

namespace starling {
namespace {

constexpr double kBlocksPerSecond = static_cast<double>(kSampleRate) / kBlockFrameCount;
/// Half a second, in which whatever still sounds at the end fades out.
constexpr int kFadeBlockCount = kSampleRate / kBlockFrameCount / 2;

int convertToBlockCount(double seconds) {
    return static_cast<int>(std::ceil(seconds * kBlocksPerSecond));
}

void applyFinalFade(StereoBlock& block, int remainingBlockCount) {
    if (remainingBlockCount <= kFadeBlockCount) {
        const auto remaining = static_cast<float>(remainingBlockCount);
        block.applyGainRamp(remaining / kFadeBlockCount, (remaining - 1) / kFadeBlockCount);
    }
}

void throwIfCancelled(const RenderOptions& options) {
    if (options.isCancelled()) {
        throw std::runtime_error("The render was cancelled");
    }
}

} // namespace

Renderer::Renderer(Bytes midiBytes, Bytes bankBytes)
    : file_(parseMidiFile(midiBytes)), length_(measureSong(file_)), bank_(parseSoundFont(bankBytes)) {}

void Renderer::writeWav(std::ostream& output, const RenderOptions& options) const {
    const int blockCount = convertToBlockCount(length_.totalSeconds);
    const int releaseBlockIndex = convertToBlockCount(length_.noteSeconds);
    EventStream stream(file_);
    Synthesizer synthesizer(bank_);
    OutputStage outputStage(options.hasEffects);
    WavWriter writer(output, blockCount * kBlockFrameCount);

    std::optional<Event> event = stream.readEvent();
    int reportedPercent = 0;
    for (int blockIndex = 0; blockIndex < blockCount; ++blockIndex) {
        throwIfCancelled(options);
        for (; event && event->seconds * kBlocksPerSecond <= blockIndex; event = stream.readEvent()) {
            throwIfCancelled(options);
            synthesizer.handleEvent(*event);
        }
        if (blockIndex == releaseBlockIndex) {
            synthesizer.releaseAllNotes();
        }
        StereoBlock block = outputStage.processBlock(synthesizer.renderBlock());
        applyFinalFade(block, blockCount - blockIndex);
        writer.writeBlock(block);

        if (const int percent = (blockIndex + 1) * 100 / blockCount; percent > reportedPercent) {
            reportedPercent = percent;
            options.reportProgress(percent / 100.0);
        }
    }
    writer.flush();
}

} // namespace starling
