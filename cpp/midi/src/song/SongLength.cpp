#include "song/SongLength.h"

#include <array>
#include <bitset>

#include "io/Refusal.h"
#include "song/EventStream.h"

namespace starling {
namespace {

constexpr double kDecaySeconds = 2;
/// How long a pedal, or a key that is never released, can prolong a song after its last note event.
constexpr double kMaxHoldSeconds = 10;

/// Follows which channels have a note that a key or the sustain pedal holds.
class HeldNotes {
  public:
    bool hasAny() const { return soundingChannels_.any(); }
    bool isKeyDown(const Event& event) const { return keysDown_[event.channel][event.number]; }

    void handleEvent(const Event& event) {
        std::bitset<kKeyCount>& keysDown = keysDown_[event.channel];
        if (event.type == EventType::NoteOn || event.type == EventType::NoteOff) {
            keysDown[event.number] = event.type == EventType::NoteOn;
        } else if (event.type != EventType::ControlChange) {
            return;
        } else if (event.number == controller::kSustainPedal) {
            pedalsDown_[event.channel] = isPedalDown(event.value);
        } else if (event.number == controller::kAllSoundOff || event.number >= controller::kAllNotesOff) {
            keysDown.reset();
        }
        const bool isSustained = soundingChannels_[event.channel] && pedalsDown_[event.channel];
        soundingChannels_[event.channel] = keysDown.any() || isSustained;
    }

  private:
    std::array<std::bitset<kKeyCount>, kChannelCount> keysDown_;
    std::bitset<kChannelCount> pedalsDown_;
    std::bitset<kChannelCount> soundingChannels_;
};

} // namespace

SongLength measureSong(const MidiFile& file) {
    HeldNotes heldNotes;
    std::optional<double> lastNoteEventSeconds;
    double lastHeldSeconds = 0;
    EventStream stream(file);
    while (const std::optional<Event> event = stream.readEvent()) {
        const bool startsNote = event->type == EventType::NoteOn;
        if (startsNote || (event->type == EventType::NoteOff && heldNotes.isKeyDown(*event))) {
            lastNoteEventSeconds = event->seconds;
        }
        if (startsNote || heldNotes.hasAny()) {
            lastHeldSeconds = event->seconds;
        }
        heldNotes.handleEvent(*event);
    }

    if (!lastNoteEventSeconds) {
        throw Refusal(RefusalReason::NoNotes, "The MIDI file has no note-on event");
    }
    if (*lastNoteEventSeconds > kMaxNoteSeconds) {
        throw Refusal(RefusalReason::TooLong,
                      "The notes exceed " + std::to_string(kMaxNoteSeconds) + " seconds");
    }
    const double noteSeconds = std::min(lastHeldSeconds, *lastNoteEventSeconds + kMaxHoldSeconds);
    return {noteSeconds, noteSeconds + kDecaySeconds};
}

} // namespace starling
