#pragma once

#include "TestBank.h"
#include "TestSong.h"

// The files of dev/fixtures/midi, which the app's tests import and the fuzzers start from.

namespace starling {

inline Buffer createKaraokeFixture() {
    const auto encodeWords = [](std::string_view text) { return encodeMetaText(meta::kText, text); };
    const TestTrack header{{0, encodeMetaText(meta::kTrackName, "Soft Karaoke")},
                           {0, encodeWords("@KMIDI KARAOKE FILE")}};
    const TestTrack words{
        {0, encodeWords("@TPaper Boats")}, {0, encodeWords("@TStarling")}, {1000, encodeWords("\\Pa")},
        {1500, encodeWords("per")},        {2000, encodeWords(" boats")},  {4000, encodeWords("/Sail")},
        {5000, encodeWords(" home")},
    };
    return encodeTracks({header, words, {{0, kNoteOn}, {8000, kNoteOff}, {8000, kEndOfTrack}}});
}

/// Has every kind of event.
inline Buffer createRmidFixture() {
    const Buffer gsReset{0xF0, 10, 0x41, 0x10, 0x42, 0x12, 0x40, 0x00, 0x7F, 0x00, 0x41, 0xF7};
    const Buffer masterVolume{0xF0, 7, 0x7F, 0x7F, 0x04, 0x01, 0x00, 0x70, 0xF7};
    return wrapInRmid(encodeSong({
        {0, encodeMetaText(meta::kTrackName, "Scale")},
        {0, encodeTempo(500'000)},
        {0, gsReset},
        {0, masterVolume},
        {0, {0xB0, controller::kRpnMsb, 0}},
        {0, {controller::kRpnLsb, 0}},
        {0, {controller::kDataEntryMsb, 12}},
        {0, {controller::kSustainPedal, 127}},
        {0, {0xC0, 1}},
        {0, {0x99, 42, 90}},
        {0, kNoteOn},
        {20, {62, 60}},
        {40, {64, 127}},
        {50, {0xE0, 0, 96}},
        {60, {0xA0, 60, 50}},
        {70, {0xD0, 50}},
        {80, kNoteOff},
        {100, {0xB0, controller::kAllNotesOff, 0}},
        {100, kEndOfTrack},
    }));
}

inline TestBank createBankFixture() {
    using enum Generator;
    const TestZone globalZone{
        {{VolumeRelease, -2400}, {ReverbSend, 100}, {ChorusSend, 50}, {FilterResonance, 20}},
        {{{0x0102}, FilterCutoff, -1200}, {{0x0081}, ModulationLfoToVolume, 30, {0x000D}}}};
    const TestZone lowZone =
        createSineZone({{KeyRange, 0x3C'00}, {LoopMode, 3}, {StartOffset, 50}, {LoopEndOffset, -100}});
    const TestZone highZone =
        createSineZone({{KeyRange, 0x7F'3D}, {VibratoLfoToPitch, 5}, {RootKey, kSineKey}});
    // A short sample makes most of a fuzzer's mutations hit the tables.
    return {.instrumentZones = {globalZone, lowZone, highZone},
            .presets = {{0, 0}, {128, 0}},
            .pointCount = 2 * kSinePeriod};
}

} // namespace starling
