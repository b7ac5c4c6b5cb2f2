#include "support/Test.h"
#include "support/TestSynthesizer.h"

namespace starling::generator_tests {

using enum Generator;

constexpr int kOneSecond = 0;
constexpr int kOneHertz = -3638;
constexpr int kSineFrequencyCents = 6904;

double measurePitch(const TestGenerators& generators, uint8_t key = kSineKey) {
    TestSynthesizer synthesizer(createSineZone(generators));
    synthesizer.pressKey(key);
    return synthesizer.measureCents();
}

double measurePitchAt(double seconds, const TestGenerators& generators) {
    TestSynthesizer synthesizer(createSineZone(generators));
    synthesizer.pressKey();
    synthesizer.renderSeconds(seconds - 0.005);
    return synthesizer.measureCents(0.01);
}

double measureLevelAt(double seconds, const TestGenerators& generators, uint8_t key = kSineKey) {
    TestSynthesizer synthesizer(createSineZone(generators));
    synthesizer.pressKey(key);
    synthesizer.renderSeconds(seconds - 0.01);
    return synthesizer.measureLevel();
}

TEST("a key sounds 100 cents above the one below it") {
    EXPECT_NEAR(measurePitch({}, kSineKey + 7), 700, 1);
}

TEST("coarse and fine tuning add up") {
    EXPECT_NEAR(measurePitch({{CoarseTuning, -2}, {FineTuning, 30}}), -170, 1);
}

TEST("the root key of a zone overrides that of its sample") {
    EXPECT_NEAR(measurePitch({{RootKey, kSineKey - 12}}), 1200, 1);
}

TEST("scale tuning sets the cents for each key") {
    EXPECT_NEAR(measurePitch({{CentsPerKey, 50}}, kSineKey + 4), 200, 1);
}

TEST("a fixed key replaces the played key") {
    EXPECT_NEAR(measurePitch({{FixedKey, kSineKey + 1}}, 30), 100, 1);
}

TEST("a preset generator is added to the instrument generator") {
    const TestPreset preset{.zones = {createPresetZone({{CoarseTuning, 3}})}};
    TestSynthesizer synthesizer(TestBank{{createSineZone({{CoarseTuning, 2}})}, {preset}});
    synthesizer.pressKey();
    EXPECT_NEAR(synthesizer.measureCents(), 500, 1);
}

TEST("the attenuation generator is scaled by 0.4") {
    EXPECT_NEAR(measureLevelAt(0.1, {{Attenuation, 250}}), -10, 0.3);
}

TEST("a pan of -500 silences the right side") {
    TestSynthesizer synthesizer(createSineZone({{Pan, -500}}));
    synthesizer.pressKey();
    const StereoSignal signal = synthesizer.renderSeconds(0.05);
    EXPECT(measureDecibels(signal.left) > -20);
    EXPECT(measureDecibels(signal.right) == kSilentDecibels);
}

TEST("the volume envelope is silent during its delay") {
    EXPECT(measureLevelAt(0.9, {{VolumeDelay, kOneSecond}}) < -100);
    EXPECT_NEAR(measureLevelAt(1.1, {{VolumeDelay, kOneSecond}}), 0, 0.3);
}

TEST("the volume attack is linear in amplitude") {
    EXPECT_NEAR(measureLevelAt(0.5, {{VolumeAttack, kOneSecond}}), -6, 0.3);
}

TEST("the volume decay follows the hold, and is linear over 96 dB") {
    EXPECT_NEAR(
        measureLevelAt(1.25, {{VolumeHold, kOneSecond}, {VolumeDecay, kOneSecond}, {VolumeSustain, 1000}}),
        -24, 0.6);
}

TEST("the volume decay stops at the sustain level") {
    EXPECT_NEAR(measureLevelAt(0.5, {{VolumeSustain, 125}}), -12, 0.3);
}

TEST("a higher key shortens the decay") {
    const TestGenerators generators{
        {VolumeDecay, kOneSecond}, {VolumeSustain, 1000}, {KeyToVolumeDecay, 100}};
    EXPECT_NEAR(measureLevelAt(0.25, generators, 72), -48, 1);
}

TEST("the volume release is linear over 96 dB") {
    TestSynthesizer synthesizer(createSineZone({{VolumeRelease, kOneSecond}}));
    synthesizer.pressKey();
    synthesizer.renderSeconds(0.1);
    synthesizer.releaseKey();
    synthesizer.renderSeconds(0.24);
    EXPECT_NEAR(synthesizer.measureLevel(), -24, 0.6);
}

TEST("the modulation attack is convex") {
    EXPECT_NEAR(measurePitchAt(0.5, {{ModulationAttack, kOneSecond}, {ModulationEnvelopeToPitch, 1000}}), 875,
                5);
}

TEST("vibrato is a triangle wave that starts after its delay") {
    const TestGenerators generators{
        {VibratoLfoDelay, kOneSecond}, {VibratoLfoFrequency, kOneHertz}, {VibratoLfoToPitch, 100}};
    EXPECT_NEAR(measurePitchAt(0.25, generators), 0, 3);
    EXPECT_NEAR(measurePitchAt(1.125, generators), 50, 3);
    EXPECT_NEAR(measurePitchAt(1.75, generators), -100, 3);
}

TEST("the modulation LFO moves the volume") {
    EXPECT_NEAR(measureLevelAt(0.25, {{ModulationLfoFrequency, kOneHertz}, {ModulationLfoToVolume, 60}}), 6,
                0.3);
}

TEST("the filter is 3 dB down at its cutoff") {
    EXPECT_NEAR(measureLevelAt(0.1, {{FilterCutoff, kSineFrequencyCents}}), -3, 0.3);
}

TEST("the filter falls by 12 dB an octave") {
    EXPECT_NEAR(measureLevelAt(0.1, {{FilterCutoff, kSineFrequencyCents - 2400}}), -24, 0.3);
}

TEST("resonance raises the cutoff frequency by half its height") {
    EXPECT_NEAR(measureLevelAt(0.2, {{FilterCutoff, kSineFrequencyCents}, {FilterResonance, 200}}), 10 - 3,
                0.3);
}

TEST("the modulation envelope moves the cutoff") {
    EXPECT_NEAR(
        measureLevelAt(0.1, {{FilterCutoff, kSineFrequencyCents}, {ModulationEnvelopeToCutoff, -2400}}), -24,
        0.3);
}

} // namespace starling::generator_tests
