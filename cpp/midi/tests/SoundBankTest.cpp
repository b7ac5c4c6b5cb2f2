#include "bank/SoundFontParser.h"
#include "support/Test.h"
#include "support/TestBank.h"

namespace starling {
namespace {

/// The result's sample points must not be read, because the encoded bytes are gone.
SoundBank parseTestBank(const TestBank& bank) {
    return parseSoundFont(encodeBank(bank));
}

Zone parseFirstZone(const std::vector<TestZone>& zones) {
    return parseTestBank({.instrumentZones = zones}).instruments.at(0).at(0);
}

TEST("a DLS bank is not a SoundFont") {
    EXPECT_REFUSAL(NotSoundFont, parseSoundFont(encodeRiffChunk("RIFF", {encodeText("DLS ")})));
}

TEST("SF3 is refused by its version") {
    EXPECT_REFUSAL(Compressed, parseTestBank({.majorVersion = 3}));
}

TEST("SF3 is refused by its sample type") {
    EXPECT_REFUSAL(Compressed, parseTestBank({.sampleType = 0x11}));
}

TEST("a truncated bank is invalid") {
    const Buffer bytes = encodeBank();
    for (const size_t byteCount : {size_t{20}, bytes.size() / 2, bytes.size() - 1}) {
        EXPECT_REFUSAL(Invalid, parseSoundFont(Bytes(bytes).first(byteCount)));
    }
}

TEST("a bank whose only sample ends outside the file is invalid") {
    EXPECT_REFUSAL(Invalid, parseTestBank({.sampleEnd = kSinePointCount + 1}));
}

TEST("a bank without presets is invalid") {
    EXPECT_REFUSAL(Invalid, parseTestBank({.presets = {}}));
}

TEST("a zone that names a missing sample is invalid") {
    EXPECT_REFUSAL(Invalid, parseFirstZone({{.generators = {{Generator::SampleIndex, 1}}}}));
}

TEST("a preset that expands to over 100,000 zones is invalid") {
    const TestPreset preset{.zones = std::vector(400, createPresetZone())};
    EXPECT_REFUSAL(Invalid, parseTestBank({std::vector(251, createSineZone()), {preset}}));
}

TEST("the sm24 chunk is skipped") {
    EXPECT(parseTestBank({.has24BitChunk = true}).points.size() == 2 * kSinePointCount);
}

TEST("a zone inherits the generators of the global zone") {
    EXPECT(parseFirstZone({{.generators = {{Generator::Pan, 100}}}, createSineZone()})
               .generators[Generator::Pan] == 100);
}

TEST("a zone overrides the generators of the global zone") {
    const Zone zone =
        parseFirstZone({{.generators = {{Generator::Pan, 100}}}, createSineZone({{Generator::Pan, -7}})});
    EXPECT(zone.generators[Generator::Pan] == -7);
}

TEST("an unknown generator is ignored") {
    const Zone zone = parseFirstZone({createSineZone({{Generator{999}, 1}})});
    EXPECT(zone.generators.values == parseFirstZone({createSineZone()}).generators.values);
}

TEST("a modulator with an unknown destination is ignored") {
    const Zone zone = parseFirstZone({createSineZone({}, {{{0x0002}, Generator{999}, 1}})});
    EXPECT(zone.modulators.size() == createDefaultModulators().size());
}

TEST("a missing variation falls back to the same program of bank 0") {
    const SoundBank bank = parseTestBank({.presets = {{0, 0}, {0, 5}, {8, 4}}});
    EXPECT(bank.findPreset(8, 5) == &bank.presets.at({0, 5}));
}

TEST("a missing drum kit falls back to kit 0") {
    const SoundBank bank = parseTestBank({.presets = {{0, 5}, {kDrumBankNumber, 0}}});
    EXPECT(bank.findPreset(kDrumBankNumber, 5) == &bank.presets.at({kDrumBankNumber, 0}));
}

TEST("a bank of one instrument plays every program") {
    const SoundBank bank = parseTestBank({.presets = {{3, 19}}});
    EXPECT(bank.findPreset(0, 40) == &bank.presets.at({3, 19}));
}

TEST("drums are silent in a bank without a kit") {
    EXPECT(parseTestBank({}).findPreset(kDrumBankNumber, 0) == nullptr);
}

} // namespace
} // namespace starling
