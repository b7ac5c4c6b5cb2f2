#include "song/MidiFile.h"

#include "io/Refusal.h"
#include "io/Riff.h"

namespace starling {
namespace {

constexpr double kDefaultSecondsPerBeat = 0.5;
constexpr size_t kMaxTrackCount = 65'535;

void applyDivision(MidiFile& file, uint32_t division) {
    const bool isSmpte = (division & 0x8000) != 0;
    const int tickCount = isSmpte ? division & 0xFF : division;
    if (tickCount == 0) {
        throw Refusal(RefusalReason::Invalid, "The MThd division has 0 ticks");
    }
    if (isSmpte) {
        // The high byte is the negated frame rate, in which 29 stands for 29.97.
        const int frameRate = 256 - (division >> 8);
        file.initialSecondsPerTick = 1 / ((frameRate == 29 ? 29.97 : frameRate) * tickCount);
    } else {
        file.ticksPerBeat = tickCount;
        file.initialSecondsPerTick = kDefaultSecondsPerBeat / tickCount;
    }
}

std::vector<Bytes> readTrackChunks(ByteReader& reader) {
    std::vector<Bytes> tracks;
    while (!reader.getRemaining().empty() && tracks.size() < kMaxTrackCount) {
        const std::string_view id = reader.readText(4);
        const Bytes content = reader.readBytes(reader.readBigEndian(4));
        if (id == "MTrk") {
            tracks.push_back(content);
        }
    }
    return tracks;
}

} // namespace

MidiFile parseMidiFile(Bytes bytes) {
    const std::optional<Bytes> wrapper = openRiffFile(bytes, "RMID");
    ByteReader reader(wrapper ? findRiffChunk(*wrapper, "data") : bytes);
    if (reader.readText(4) != "MThd") {
        throw Refusal(RefusalReason::NotMidi, "The file does not start with an MThd chunk");
    }
    if (bytes.size() > kMaxMidiByteCount) {
        throw Refusal(RefusalReason::TooLarge,
                      "The MIDI file exceeds " + std::to_string(kMaxMidiByteCount) + " bytes");
    }

    MidiFile file;
    ByteReader header(reader.readBytes(reader.readBigEndian(4)));
    file.isSequential = header.readBigEndian(2) == 2;
    header.skipBytes(2); // The declared track count, which is often wrong.
    applyDivision(file, header.readBigEndian(2));
    file.tracks = readTrackChunks(reader);
    if (file.tracks.empty()) {
        throw Refusal(RefusalReason::Invalid, "The MIDI file has no MTrk chunk");
    }
    return file;
}

} // namespace starling
