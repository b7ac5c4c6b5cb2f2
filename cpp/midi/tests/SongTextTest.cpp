#include "Reports.h"
#include "song/SongText.h"
#include "support/Fixtures.h"
#include "support/Test.h"

namespace starling {
namespace {

using TimedLines = std::vector<std::pair<long, std::string>>;

std::string readTitle(const Buffer& song) {
    return readSongText(parseMidiFile(song)).title;
}

TimedLines readLyrics(const Buffer& song) {
    TimedLines lines;
    for (const auto& [seconds, text] : readSongText(parseMidiFile(song)).lyrics) {
        lines.emplace_back(std::lround(seconds * 1000), text);
    }
    return lines;
}

TEST("the name of the first track is the title") {
    EXPECT(readTitle(encodeTracks({{{0, encodeMetaText(meta::kTrackName, "Waltz")}}, kOneSecondNote})) ==
           "Waltz");
}

TEST("the name of one part among several is not the title") {
    const TestTrack piano{{0, encodeMetaText(meta::kTrackName, "Piano")}, {0, kNoteOn}};
    EXPECT(readTitle(encodeTracks({piano, kOneSecondNote})).empty());
}

TEST("the first @T header is the title of a karaoke file") {
    EXPECT(readTitle(createKaraokeFixture()) == "Paper Boats");
}

TEST("karaoke syllables are joined into timed lines") {
    EXPECT(readLyrics(createKaraokeFixture()) == TimedLines{{1000, "Paper boats"}, {4000, "Sail home"}});
}

TEST("a carriage return ends a line of lyric events") {
    const Buffer song = encodeSong({{10, encodeMetaText(meta::kLyric, "Hel")},
                                    {20, encodeMetaText(meta::kLyric, "lo\r")},
                                    {30, encodeMetaText(meta::kLyric, "again")}});
    EXPECT(readLyrics(song) == TimedLines{{10, "Hello"}, {30, "again"}});
}

TEST("lyrics without line ends are wrapped between words") {
    const TestTrack track(13, {0, encodeMetaText(meta::kLyric, "word ")});
    EXPECT(readLyrics(encodeSong(track)).at(1).second == "word ");
}

TEST("text events without a karaoke header are not lyrics") {
    EXPECT(readLyrics(encodeSong({{0, encodeMetaText(meta::kText, "Sequenced in 1998")}})).empty());
}

TEST("the MIDI report has the text as bytes") {
    const Buffer song = encodeSong({{0, encodeMetaText(meta::kTrackName, "\"\xE9")},
                                    {0, kNoteOn},
                                    {500, encodeMetaText(meta::kLyric, "A")},
                                    {1000, kNoteOff}});
    EXPECT(createMidiReport(song) ==
           R"({"title":[34,233],"durationMs":3000,"lyrics":[{"timeMs":500,"text":[65]}]})");
}

} // namespace
} // namespace starling
