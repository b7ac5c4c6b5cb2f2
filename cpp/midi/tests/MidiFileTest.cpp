#include "song/EventStream.h"
#include "support/Test.h"
#include "support/TestSong.h"

namespace starling {
namespace {

using Times = std::vector<long>;

Times listNoteOnMilliseconds(const Buffer& bytes) {
    const MidiFile file = parseMidiFile(bytes);
    EventStream stream(file);
    Times times;
    while (const std::optional<Event> event = stream.readEvent()) {
        if (event->type == EventType::NoteOn) {
            times.push_back(std::lround(event->seconds * 1000));
        }
    }
    return times;
}

const std::vector<TestTrack> kTwoTracks{{{100, kNoteOn}, {300, kNoteOn}, {400, kEndOfTrack}},
                                        {{200, kNoteOn}}};
const Buffer kRunningNoteOn{62, 100};

TEST("format 1 plays its tracks together") {
    EXPECT(listNoteOnMilliseconds(encodeTracks(kTwoTracks, 1)) == Times{100, 200, 300});
}

TEST("format 0 with several tracks plays them together") {
    EXPECT(listNoteOnMilliseconds(encodeTracks(kTwoTracks, 0)) == Times{100, 200, 300});
}

TEST("format 2 plays its tracks one after another") {
    EXPECT(listNoteOnMilliseconds(encodeTracks(kTwoTracks, 2)) == Times{100, 300, 600});
}

TEST("a tempo change in one track applies to all tracks") {
    const Buffer song = encodeTracks({{{100, kNoteOn}, {300, kNoteOn}}, {{200, encodeTempo(1'000'000)}}});
    EXPECT(listNoteOnMilliseconds(song) == Times{100, 400});
}

TEST("a tempo of 0 is ignored") {
    EXPECT(listNoteOnMilliseconds(encodeSong({{0, encodeTempo(0)}, {100, kNoteOn}})) == Times{100});
}

TEST("an SMPTE division counts frames and ignores the tempo") {
    constexpr int k25FramesOf4Ticks = 0xE7'04;
    const Buffer song = encodeSong({{0, encodeTempo(1'000'000)}, {150, kNoteOn}}, k25FramesOf4Ticks);
    EXPECT(listNoteOnMilliseconds(song) == Times{1500});
}

TEST("running status continues across a meta event") {
    const Buffer song =
        encodeSong({{0, kNoteOn}, {5, encodeMetaText(meta::kText, "x")}, {9, kRunningNoteOn}});
    EXPECT(listNoteOnMilliseconds(song) == Times{0, 9});
}

TEST("running status continues across a system exclusive event") {
    const Buffer song = encodeSong({{0, kNoteOn}, {5, {0xF0, 2, 0x7D, 0xF7}}, {9, kRunningNoteOn}});
    EXPECT(listNoteOnMilliseconds(song) == Times{0, 9});
}

TEST("a note-on with velocity 0 is a note-off") {
    EXPECT(listNoteOnMilliseconds(encodeSong({{0, kNoteOn}, {9, {0x90, 60, 0}}})) == Times{0});
}

TEST("a stray song position message is skipped") {
    EXPECT(listNoteOnMilliseconds(encodeSong({{0, {0xF2, 1, 2}}, {9, kNoteOn}})) == Times{9});
}

TEST("a truncated track yields its complete events") {
    Buffer song = encodeSong({{0, kNoteOn}, {5, kNoteOn}, {9, kNoteOn}});
    song.pop_back();
    EXPECT(listNoteOnMilliseconds(song) == Times{0, 5});
}

TEST("events after the end-of-track are ignored") {
    EXPECT(listNoteOnMilliseconds(encodeSong({{0, kNoteOn}, {5, kEndOfTrack}, {9, kNoteOn}})) == Times{0});
}

TEST("an unknown chunk between tracks is skipped") {
    const Buffer song = joinBuffers(
        {encodeSong({{0, kNoteOn}}), encodeMidiChunk("XFIH", {{0}, kNoteOn}), encodeTrack({{9, kNoteOn}})});
    EXPECT(listNoteOnMilliseconds(song) == Times{0, 9});
}

TEST("an RMID wrapper is opened") {
    EXPECT(listNoteOnMilliseconds(wrapInRmid(encodeSong({{9, kNoteOn}}))) == Times{9});
}

TEST("a WAV file is not MIDI") {
    EXPECT_REFUSAL(NotMidi, parseMidiFile(encodeRiffChunk("RIFF", {encodeText("WAVE")})));
}

TEST("an empty file is not MIDI") {
    EXPECT_REFUSAL(NotMidi, parseMidiFile({}));
}

TEST("a division of 0 is invalid") {
    EXPECT_REFUSAL(Invalid, parseMidiFile(encodeSong(kOneSecondNote, 0)));
}

TEST("a file without tracks is invalid") {
    EXPECT_REFUSAL(Invalid, parseMidiFile(encodeTracks({})));
}

TEST("the size limit is 16 MB") {
    Buffer song = encodeSong(kOneSecondNote);
    song = joinBuffers({song, encodeMidiChunk("JUNK", {Buffer(kMaxMidiByteCount - song.size() - 8)})});
    EXPECT(parseMidiFile(song).tracks.size() == 1);
    song.push_back(0);
    EXPECT_REFUSAL(TooLarge, parseMidiFile(song));
}

} // namespace
} // namespace starling
