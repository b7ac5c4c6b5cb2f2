#include "Reports.h"

#include <cmath>

#include "bank/SoundFontParser.h"
#include "io/Refusal.h"
#include "song/SongLength.h"
#include "song/SongText.h"

namespace starling {
namespace {

std::string getReasonName(RefusalReason reason) {
    switch (reason) {
        case RefusalReason::NotMidi:
            return "notMidi";
        case RefusalReason::NotSoundFont:
            return "notSoundFont";
        case RefusalReason::Compressed:
            return "compressed";
        case RefusalReason::NoNotes:
            return "noNotes";
        case RefusalReason::TooLarge:
            return "tooLarge";
        case RefusalReason::TooLong:
            return "tooLong";
        case RefusalReason::Invalid:
            break;
    }
    return "invalid";
}

std::string formatRefusal(const Refusal& refusal) {
    return R"({"refusal":")" + getReasonName(refusal.getReason()) + R"("})";
}

template <typename Items, typename FormatItem>
std::string formatArray(const Items& items, FormatItem formatItem) {
    std::string elements;
    for (const auto& item : items) {
        elements += elements.empty() ? "" : ",";
        elements += formatItem(item);
    }
    return "[" + elements + "]";
}

std::string formatText(const std::string& text) {
    return formatArray(text, [](char byte) { return std::to_string(static_cast<uint8_t>(byte)); });
}

std::string formatMilliseconds(double seconds) {
    return std::to_string(std::lround(seconds * 1000));
}

std::string formatLyricLine(const LyricLine& line) {
    return R"({"timeMs":)" + formatMilliseconds(line.seconds) + R"(,"text":)" + formatText(line.text) + "}";
}

} // namespace

std::string createMidiReport(Bytes midiBytes) {
    try {
        const MidiFile file = parseMidiFile(midiBytes);
        const double totalSeconds = measureSong(file).totalSeconds;
        SongText text = readSongText(file);
        std::erase_if(text.lyrics, [&](const LyricLine& line) { return line.seconds > totalSeconds; });
        return R"({"title":)" + formatText(text.title) + R"(,"durationMs":)" +
               formatMilliseconds(totalSeconds) + R"(,"lyrics":)" +
               formatArray(text.lyrics, formatLyricLine) + "}";
    } catch (const Refusal& refusal) {
        return formatRefusal(refusal);
    }
}

std::string createBankReport(Bytes bankBytes) {
    try {
        return R"({"presetCount":)" + std::to_string(parseSoundFont(bankBytes).presets.size()) + "}";
    } catch (const Refusal& refusal) {
        return formatRefusal(refusal);
    }
}

} // namespace starling
