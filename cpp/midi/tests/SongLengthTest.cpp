#include "song/SongLength.h"
#include "support/Test.h"
#include "support/TestSong.h"

namespace starling {
namespace {

constexpr uint32_t k81Minutes = 81 * 60'000;

double measureNoteSeconds(const TestTrack& track) {
    return measureSong(parseMidiFile(encodeSong(track))).noteSeconds;
}

TEST("a song lasts two seconds longer than its notes") {
    EXPECT_NEAR(measureSong(parseMidiFile(encodeSong(kOneSecondNote))).totalSeconds, 3, 1e-6);
}

TEST("a late end-of-track adds no silence") {
    EXPECT_NEAR(measureNoteSeconds({{0, kNoteOn}, {1000, kNoteOff}, {k81Minutes, kEndOfTrack}}), 1, 1e-6);
}

TEST("a late note-off for a key that is up adds no silence") {
    EXPECT_NEAR(measureNoteSeconds({{0, kNoteOn}, {1000, kNoteOff}, {k81Minutes, kNoteOff}}), 1, 1e-6);
}

TEST("the sustain pedal prolongs the last note") {
    const Buffer pedalDown{0xB0, controller::kSustainPedal, 127};
    const Buffer pedalUp{0xB0, controller::kSustainPedal, 0};
    const TestTrack track{
        {0, kNoteOn}, {0, pedalDown}, {1000, kNoteOff}, {4000, pedalUp}, {9000, kEndOfTrack}};
    EXPECT_NEAR(measureNoteSeconds(track), 4, 1e-6);
}

TEST("a note that is never released lasts ten seconds") {
    EXPECT_NEAR(measureNoteSeconds({{0, kNoteOn}, {k81Minutes, kEndOfTrack}}), 10, 1e-6);
}

TEST("a song without notes is refused") {
    EXPECT_REFUSAL(NoNotes, measureNoteSeconds({{5000, kEndOfTrack}}));
}

TEST("the length limit is 60 minutes of notes") {
    EXPECT_NEAR(measureNoteSeconds({{0, kNoteOn}, {3'600'000, kNoteOff}}), 3600, 1e-6);
    EXPECT_REFUSAL(TooLong, measureNoteSeconds({{0, kNoteOn}, {3'600'001, kNoteOff}}));
}

} // namespace
} // namespace starling
