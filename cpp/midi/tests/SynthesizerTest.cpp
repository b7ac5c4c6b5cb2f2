#include "support/Test.h"
#include "support/TestSynthesizer.h"

namespace starling {
namespace {

TEST("a note plays only the zones whose key and velocity ranges contain it") {
    constexpr int kFrom60To70 = 70 << 8 | 60;
    TestSynthesizer synthesizer(
        createSineZone({{Generator::KeyRange, kFrom60To70}, {Generator::VelocityRange, kFrom60To70}}));
    synthesizer.pressKey(71, 65);
    synthesizer.pressKey(65, 59);
    EXPECT(synthesizer.countSettledVoices() == 0);
    synthesizer.pressKey(70, 60);
    EXPECT(synthesizer.countSettledVoices() == 1);
}

TEST("a sample without a loop ends while its key is down") {
    TestSynthesizer synthesizer(createSineZone({{Generator::LoopMode, 0}}));
    synthesizer.pressKey();
    synthesizer.renderSeconds(0.1);
    EXPECT(synthesizer.countSettledVoices() == 0);
}

TEST("a loop until release plays on to the end of the sample") {
    TestSynthesizer synthesizer(createSineZone({{Generator::LoopMode, 3}, {Generator::VolumeRelease, 4800}}));
    synthesizer.pressKey();
    synthesizer.renderSeconds(0.3);
    EXPECT(synthesizer.countSettledVoices() == 1);
    synthesizer.releaseKey();
    synthesizer.renderSeconds(0.1);
    EXPECT(synthesizer.countSettledVoices() == 0);
}

TEST("a transposed sine wave stays pure across the loop boundary") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey(kSineKey + 5);
    synthesizer.renderSeconds(0.02);
    const Signal signal = synthesizer.renderSeconds(0.5).left;
    // In a sine wave, the sum of a frame's two neighbors is a constant multiple of that frame.
    const double factor = 2 * std::cos(2 * std::numbers::pi * measureHertz(signal) / kSampleRate);
    EXPECT(measureDecibels(signal) > -20);
    for (size_t index = 1; index + 1 < signal.size(); ++index) {
        EXPECT_NEAR(signal[index - 1] + signal[index + 1], factor * signal[index], 2e-4);
    }
}

TEST("a start offset skips the beginning of the sample") {
    TestSynthesizer synthesizer(createSineZone({{Generator::LoopMode, 0}, {Generator::StartOffset, 3000}}));
    synthesizer.pressKey();
    EXPECT(synthesizer.countSettledVoices() == 0);
}

TEST("every generator gives finite audio at its extremes") {
    for (uint16_t number = 0; number < kGeneratorCount; ++number) {
        for (const int amount : {-32'768, 32'767}) {
            if (Generator{number} == Generator::SampleIndex) {
                continue;
            }
            TestSynthesizer synthesizer(createSineZone({{Generator{number}, amount}}));
            synthesizer.pressKey(127);
            synthesizer.releaseKey(127);
            const Signal signal = synthesizer.renderSeconds(0.03).left;
            EXPECT(
                std::all_of(signal.begin(), signal.end(), [](float value) { return std::isfinite(value); }));
        }
    }
}

TEST("a note of no length is audible") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey();
    synthesizer.releaseKey();
    EXPECT(synthesizer.measureLevel() > -6);
}

TEST("striking a key again releases its previous note") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey();
    synthesizer.pressKey();
    EXPECT(synthesizer.countSettledVoices() == 1);
}

TEST("lifting the sustain pedal releases only the notes whose keys are up") {
    TestSynthesizer synthesizer;
    synthesizer.setController(controller::kSustainPedal, 127);
    synthesizer.pressKey(60);
    synthesizer.pressKey(64);
    synthesizer.releaseKey(60);
    EXPECT(synthesizer.countSettledVoices() == 2);
    synthesizer.setController(controller::kSustainPedal, 0);
    EXPECT(synthesizer.countSettledVoices() == 1);
}

TEST("a pedal change within one block releases the sustained notes") {
    TestSynthesizer synthesizer;
    synthesizer.setController(controller::kSustainPedal, 127);
    synthesizer.pressKey();
    synthesizer.releaseKey();
    synthesizer.renderSeconds(0.05);
    synthesizer.setController(controller::kSustainPedal, 0);
    synthesizer.setController(controller::kSustainPedal, 127);
    EXPECT(synthesizer.countSettledVoices() == 0);
}

TEST("the sostenuto pedal holds only the keys that were down") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey(kSineKey);
    synthesizer.setController(controller::kSostenutoPedal, 127);
    synthesizer.pressKey(kSineKey + 4);
    synthesizer.setController(controller::kAllNotesOff, 0);
    EXPECT(synthesizer.countSettledVoices() == 1);
    EXPECT_NEAR(synthesizer.measureCents(), 0, 1);
}

TEST("All Sound Off ends a sustained note") {
    TestSynthesizer synthesizer;
    synthesizer.setController(controller::kSustainPedal, 127);
    synthesizer.pressKey();
    synthesizer.renderSeconds(0.05);
    synthesizer.setController(controller::kAllSoundOff, 0);
    EXPECT(synthesizer.countSettledVoices() == 0);
}

TEST("a note ends the others of its exclusive class, but not its own layers") {
    TestSynthesizer synthesizer(TestBank{std::vector(2, createSineZone({{Generator::ExclusiveClass, 1}}))});
    synthesizer.pressKey(46);
    synthesizer.renderSeconds(0.05);
    synthesizer.pressKey(kSineKey);
    synthesizer.renderSeconds(1);
    EXPECT(synthesizer.countSettledVoices() == 2);
    EXPECT_NEAR(synthesizer.measureCents(), 0, 1);
}

TEST("at the voice limit a new note replaces the quietest") {
    TestSynthesizer synthesizer;
    synthesizer.setController(controller::kSustainPedal, 127);
    synthesizer.pressKey(kSineKey, 127);
    for (size_t count = 0; count < 2 * kMaxVoiceCount; ++count) {
        synthesizer.pressKey(30, 1);
    }
    EXPECT(synthesizer.countSettledVoices() == kMaxVoiceCount);
    EXPECT_NEAR(synthesizer.measureLevel(), 0, 0.3);
}

} // namespace
} // namespace starling
