#include <random>
#include <sstream>

#include "Renderer.h"
#include "Reports.h"
#include "io/MappedFile.h"
#include "io/Riff.h"
#include "support/Fixtures.h"
#include "support/Signal.h"
#include "support/Test.h"
#include "support/renderOpening.h"

namespace starling {
namespace {

Buffer renderWav(const TestTrack& track, const RenderOptions& options = {}, const TestBank& bank = {}) {
    std::ostringstream output;
    Renderer(encodeSong(track), encodeBank(bank)).writeWav(output, options);
    return encodeText(output.str());
}

Bytes findWavChunk(const Buffer& wav, std::string_view id) {
    return findRiffChunk(openRiffFile(wav, "WAVE").value(), id);
}

Signal readLeftChannel(const Buffer& wav, double startSeconds, double seconds) {
    ByteReader reader(findWavChunk(wav, "data"));
    reader.skipBytes(4 * std::lround(startSeconds * kSampleRate));
    Signal signal(std::lround(seconds * kSampleRate));
    for (float& value : signal) {
        value = reader.readLittleEndian<int16_t>() / 32'768.0f;
        reader.skipBytes(2);
    }
    return signal;
}

TEST("the output is 16-bit stereo PCM at 44.1 kHz") {
    const Buffer wav = renderWav(kOneSecondNote);
    const Buffer expected = joinBuffers(
        {encodeLittleEndian<2>(1, 2), encodeLittleEndian<4>(44'100, 176'400), encodeLittleEndian<2>(4, 16)});
    EXPECT(viewAsText(findWavChunk(wav, "fmt ")) == viewAsText(expected));
}

TEST("the output has the measured duration") {
    EXPECT_NEAR(static_cast<double>(findWavChunk(renderWav(kOneSecondNote), "data").size()) / 176'400, 3,
                0.002);
}

TEST("a note sounds at its time and pitch") {
    const Buffer wav = renderWav({{500, {0x90, kSineKey, 100}}, {1000, kEndOfTrack}}, {.hasEffects = false});
    EXPECT(measureDecibels(readLeftChannel(wav, 0, 0.5)) == kSilentDecibels);
    EXPECT_NEAR(measureHertz(readLeftChannel(wav, 0.505, 0.02)), kSineHertz, 0.5);
}

TEST("only a render with effects has a reverb tail") {
    EXPECT(measureDecibels(readLeftChannel(renderWav(kOneSecondNote), 1.1, 0.1)) > -65);
    EXPECT(measureDecibels(readLeftChannel(renderWav(kOneSecondNote, {.hasEffects = false}), 1.1, 0.1)) ==
           kSilentDecibels);
}

TEST("a long release fades out at the end") {
    const Buffer wav = renderWav(kOneSecondNote, {}, {{createSineZone({{Generator::VolumeRelease, 8000}})}});
    EXPECT(measureDecibels(readLeftChannel(wav, 2.4, 0.1)) > -35);
    EXPECT(measureDecibels(readLeftChannel(wav, 2.995, 0.005)) < -60);
}

TEST("progress rises to 1 in 100 steps") {
    std::vector<double> fractions;
    renderWav(kOneSecondNote, {.reportProgress = [&](double fraction) { fractions.push_back(fraction); }});
    EXPECT(fractions.size() == 100 && std::is_sorted(fractions.begin(), fractions.end()) &&
           fractions.back() == 1);
}

TEST("cancellation stops the render") {
    double progress = 0;
    const RenderOptions options{.reportProgress = [&](double fraction) { progress = fraction; },
                                .isCancelled = [&] { return progress >= 0.25; }};
    EXPECT(catchError<std::runtime_error>([&] { renderWav(kOneSecondNote, options); }).has_value());
    EXPECT(progress == 0.25);
}

TEST("a failed write is an error") {
    std::ostream failingOutput(nullptr);
    const auto render = [&] { Renderer(encodeSong(kOneSecondNote), encodeBank()).writeWav(failingOutput); };
    EXPECT(catchError<std::runtime_error>(render).has_value());
}

TEST("a missing file is a system error") {
    EXPECT(catchError<std::system_error>([] { MappedFile("missing.mid").getBytes(); }).has_value());
}

TEST("randomly damaged files are rendered or refused") {
    constexpr size_t kBankTableByteCount = 450;
    const Buffer intactSong = createRmidFixture();
    const Buffer intactBank = encodeBank(createBankFixture());
    std::mt19937 random(1);
    int renderCount = 0;
    for (int trial = 0; trial < 200; ++trial) {
        Buffer song = intactSong;
        Buffer bank = intactBank;
        song[random() % song.size()] = static_cast<uint8_t>(random());
        bank[bank.size() - 1 - random() % kBankTableByteCount] = static_cast<uint8_t>(random());
        renderCount += renderOpening(song, bank) ? 1 : 0;
    }
    EXPECT(renderCount > 50 && renderCount < 200);
}

} // namespace
} // namespace starling
