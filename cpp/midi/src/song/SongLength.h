#pragma once

#include "song/MidiFile.h"

namespace starling {

constexpr int kMaxNoteSeconds = 3600;

/// The length is independent of the bank, so a track keeps its duration when the bank changes.
struct SongLength {
    /// When the last note ends. Events after it, such as a late end-of-track, add no silence.
    double noteSeconds;
    /// Includes the time for the last notes and the reverb to decay.
    double totalSeconds;
};

/// Throws `Refusal` if `file` has no notes, or if they last longer than `kMaxNoteSeconds`.
SongLength measureSong(const MidiFile& file);

} // namespace starling
