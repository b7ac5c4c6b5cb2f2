#include "support/Test.h"
#include "support/TestSynthesizer.h"

namespace starling {
namespace {

constexpr uint8_t kBreathController = 2;
constexpr uint16_t kBreathSource = ModulatorSource::kControllerFlag | kBreathController;

constexpr uint16_t encodeCurve(SourceCurve curve) {
    return static_cast<int>(curve) << ModulatorSource::kCurveShift;
}

/// Returns the output of a modulator from the breath controller, with an amount of 1000.
double measureModulation(uint16_t sourceFlags, uint8_t breath, bool isAbsolute = false) {
    const ModulatorSource source{static_cast<uint16_t>(kBreathSource | sourceFlags)};
    TestSynthesizer synthesizer(createSineZone({}, {{source, Generator::FineTuning, 1000, {}, isAbsolute}}));
    synthesizer.pressKey();
    synthesizer.setController(kBreathController, breath);
    return synthesizer.measureCents();
}

TEST("half the velocity is 12 dB quieter") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey(kSineKey, 64);
    EXPECT_NEAR(synthesizer.measureLevel(), -12, 0.3);
}

TEST("the volume controller changes a sounding note") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey();
    synthesizer.renderSeconds(0.05);
    synthesizer.setController(controller::kVolume, 50);
    EXPECT_NEAR(synthesizer.measureLevel(), -12, 0.3);
}

TEST("a held note returns after the expression was 0") {
    TestSynthesizer synthesizer;
    synthesizer.setController(controller::kExpression, 0);
    synthesizer.pressKey();
    synthesizer.renderSeconds(0.2);
    synthesizer.setController(controller::kExpression, 127);
    EXPECT_NEAR(synthesizer.measureLevel(), 0, 0.3);
}

TEST("a full pitch bend is two semitones by default") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey();
    synthesizer.sendEvent(EventType::PitchBend, 0, 0);
    EXPECT_NEAR(synthesizer.measureCents(), -200, 1);
}

TEST("the chorus controller feeds the chorus") {
    TestSynthesizer synthesizer;
    synthesizer.pressKey();
    EXPECT(synthesizer.renderBlock().chorusSend == Block{});
    synthesizer.setController(controller::kChorusSend, 127);
    EXPECT(synthesizer.renderBlock().chorusSend != Block{});
}

TEST("an instrument modulator replaces the identical default") {
    Modulator velocityToAttenuation = createDefaultModulators().front();
    velocityToAttenuation.amount = 0;
    TestSynthesizer synthesizer(createSineZone({}, {velocityToAttenuation}));
    synthesizer.pressKey(kSineKey, 10);
    EXPECT_NEAR(synthesizer.measureLevel(), 0, 0.3);
}

TEST("a preset modulator is added to the identical default") {
    const TestPreset preset{.zones = {createPresetZone({}, {createDefaultModulators().front()})}};
    TestSynthesizer synthesizer(TestBank{.presets = {preset}});
    synthesizer.pressKey(kSineKey, 64);
    EXPECT_NEAR(synthesizer.measureLevel(), -24, 0.3);
}

TEST("a linear source is proportional") {
    EXPECT_NEAR(measureModulation(0, 32), 250, 1);
}

TEST("a descending source starts at its maximum") {
    EXPECT_NEAR(measureModulation(ModulatorSource::kDescendingFlag, 32), 750, 1);
}

TEST("a bipolar source is negative below its center") {
    EXPECT_NEAR(measureModulation(ModulatorSource::kBipolarFlag, 32), -500, 1);
}

TEST("the concave and convex curves mirror each other") {
    EXPECT_NEAR(measureModulation(encodeCurve(SourceCurve::Concave), 64), 125, 1);
    EXPECT_NEAR(measureModulation(encodeCurve(SourceCurve::Convex), 64), 875, 1);
}

TEST("a switch source changes at its center") {
    EXPECT_NEAR(measureModulation(encodeCurve(SourceCurve::Switch), 63), 0, 1);
    EXPECT_NEAR(measureModulation(encodeCurve(SourceCurve::Switch), 64), 1000, 1);
}

TEST("the absolute value transform removes the sign") {
    EXPECT_NEAR(measureModulation(ModulatorSource::kBipolarFlag, 32, true), 500, 1);
}

} // namespace
} // namespace starling
