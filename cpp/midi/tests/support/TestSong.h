#pragma once

#include "Buffer.h"
#include "song/Event.h"

namespace starling {

/// At the default tempo, this division makes one tick last one millisecond.
constexpr int kMillisecondDivision = 500;

struct TestEvent {
    uint32_t tick;
    Buffer bytes;
};

using TestTrack = std::vector<TestEvent>;

inline const Buffer kNoteOn{0x90, 60, 100};
inline const Buffer kNoteOff{0x80, 60, 0};
inline const Buffer kEndOfTrack{0xFF, meta::kEndOfTrack, 0};
inline const TestTrack kOneSecondNote{{0, kNoteOn}, {1000, kNoteOff}, {1000, kEndOfTrack}};

inline Buffer encodeVariableLength(size_t value) {
    Buffer bytes{static_cast<uint8_t>(value & 0x7F)};
    while ((value >>= 7) > 0) {
        bytes.insert(bytes.begin(), static_cast<uint8_t>(value | 0x80));
    }
    return bytes;
}

inline Buffer encodeMetaText(uint8_t type, std::string_view text) {
    return joinBuffers({{0xFF, type}, encodeVariableLength(text.size()), encodeText(text)});
}

inline Buffer encodeTempo(size_t microsecondsPerBeat) {
    return joinBuffers({{0xFF, meta::kTempo, 3}, encodeBigEndian<3>(microsecondsPerBeat)});
}

inline Buffer encodeMidiChunk(std::string_view id, const std::vector<Buffer>& parts) {
    const Buffer content = joinBuffers(parts);
    return joinBuffers({encodeText(id), encodeBigEndian<4>(content.size()), content});
}

inline Buffer encodeTrack(const TestTrack& track) {
    std::vector<Buffer> parts;
    uint32_t previousTick = 0;
    for (const auto& [tick, bytes] : track) {
        parts.push_back(joinBuffers({encodeVariableLength(tick - previousTick), bytes}));
        previousTick = tick;
    }
    return encodeMidiChunk("MTrk", parts);
}

inline Buffer encodeTracks(const std::vector<TestTrack>& tracks, int format = 1,
                           int division = kMillisecondDivision) {
    std::vector<Buffer> chunks{encodeMidiChunk(
        "MThd",
        {encodeBigEndian<2>(format), encodeBigEndian<2>(tracks.size()), encodeBigEndian<2>(division)})};
    for (const TestTrack& track : tracks) {
        chunks.push_back(encodeTrack(track));
    }
    return joinBuffers(chunks);
}

inline Buffer encodeSong(const TestTrack& track, int division = kMillisecondDivision) {
    return encodeTracks({track}, 0, division);
}

inline Buffer wrapInRmid(const Buffer& song) {
    return encodeRiffChunk("RIFF", {encodeText("RMID"), encodeRiffChunk("DISP", {encodeText("odd")}),
                                    encodeRiffChunk("data", {song})});
}

} // namespace starling
