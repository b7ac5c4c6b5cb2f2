#pragma once

#include <vector>

#include "synth/Voice.h"

namespace starling {

constexpr size_t kMaxVoiceCount = 256;

/// Turns MIDI events into voices, and voices into audio. `bank` must outlive it.
class Synthesizer {
  public:
    explicit Synthesizer(const SoundBank& bank) : bank_(bank) {}
    Synthesizer(const Synthesizer&) = delete;
    Synthesizer& operator=(const Synthesizer&) = delete;

    void handleEvent(const Event& event);
    /// Lifts every key and pedal.
    void releaseAllNotes();
    MixBlock renderBlock();
    size_t getVoiceCount() const { return voices_.size(); }

  private:
    template <typename Visit>
    void visitVoices(uint8_t channelIndex, Visit visit);
    void startNote(const Note& note);
    void releaseKey(uint8_t channelIndex, uint8_t key);
    void endExclusiveClass(uint8_t channelIndex, int exclusiveClass);
    void addVoice(const Voice& voice);
    void applyControllerToNotes(const Event& event);
    void updateChannel(const Event& event);

    const SoundBank& bank_;
    ChannelSet channels_;
    std::vector<Voice> voices_;
};

} // namespace starling
