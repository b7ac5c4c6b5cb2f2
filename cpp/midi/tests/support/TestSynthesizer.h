#pragma once

#include "Signal.h"
#include "TestBank.h"
#include "bank/SoundFontParser.h"
#include "synth/Synthesizer.h"

namespace starling {

/// Plays a `TestBank` on channel 0. Each measurement renders, and so advances the time.
class TestSynthesizer {
  public:
    explicit TestSynthesizer(const TestBank& bank = {})
        : bytes_(encodeBank(bank)), bank_(parseSoundFont(bytes_)), synthesizer_(bank_) {}
    explicit TestSynthesizer(const TestZone& zone) : TestSynthesizer(TestBank{.instrumentZones = {zone}}) {}

    void sendEvent(EventType type, uint8_t number, uint8_t value = 0) {
        synthesizer_.handleEvent({.type = type, .number = number, .value = value});
    }
    void pressKey(uint8_t key = kSineKey, uint8_t velocity = 127) {
        sendEvent(EventType::NoteOn, key, velocity);
    }
    void releaseKey(uint8_t key = kSineKey) { sendEvent(EventType::NoteOff, key); }
    void setController(uint8_t number, uint8_t value) { sendEvent(EventType::ControlChange, number, value); }

    MixBlock renderBlock() { return synthesizer_.renderBlock(); }
    StereoSignal renderSeconds(double seconds) {
        return recordSignal(seconds, [this] { return renderBlock().dry; });
    }

    /// Counts the voices that remain once short releases have ended.
    size_t countSettledVoices() {
        renderSeconds(0.05);
        return synthesizer_.getVoiceCount();
    }

    /// Returns the pitch relative to the sample's own.
    double measureCents(double seconds = 0.2) {
        return 1200 * std::log2(measureHertz(renderSeconds(seconds).left) / kSineHertz);
    }

    /// Returns the level in decibels, relative to a note with default settings.
    double measureLevel() {
        TestSynthesizer reference;
        reference.pressKey();
        return measureAbsoluteLevel() - reference.measureAbsoluteLevel();
    }

  private:
    double measureAbsoluteLevel() {
        renderSeconds(0.003); // The default attack.
        return measureDecibels(renderSeconds(0.01).left);
    }

    Buffer bytes_;
    SoundBank bank_;
    Synthesizer synthesizer_;
};

} // namespace starling
