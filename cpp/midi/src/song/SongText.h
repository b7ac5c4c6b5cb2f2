#pragma once

#include <string>
#include <vector>

#include "song/MidiFile.h"

namespace starling {

struct LyricLine {
    double seconds;
    std::string text;
};

/// The strings hold the file's own bytes, because MIDI declares no text encoding.
struct SongText {
    std::string title;
    std::vector<LyricLine> lyrics;
};

SongText readSongText(const MidiFile& file);

} // namespace starling
