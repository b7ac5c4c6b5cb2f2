#include "song/TrackReader.h"

namespace starling {
namespace {

constexpr uint8_t kHighBit = 0x80;
constexpr uint8_t kDataBits = 0x7F;
constexpr int kMaxVariableLengthByteCount = 4;

constexpr uint8_t kTimeCodeStatus = 0xF1;
constexpr uint8_t kSongPositionStatus = 0xF2;
constexpr uint8_t kSongSelectStatus = 0xF3;

} // namespace

std::optional<Event> TrackReader::readEvent() {
    if (hasEnded_) {
        return std::nullopt;
    }
    tick_ += readVariableLength();
    // The specification cancels running status at a system event, but real files continue to use it.
    const uint8_t status = (reader_.peekByte() & kHighBit) != 0 ? reader_.readByte() : runningStatus_;
    const bool isSystemEvent = status >= static_cast<uint8_t>(EventType::SystemExclusive);
    Event event = isSystemEvent ? readSystemEvent(status) : readChannelEvent(status);
    event.tick = tick_;

    const bool isMalformed = status == 0 || reader_.hasOverrun();
    hasEnded_ = isMalformed || event.isMeta(meta::kEndOfTrack);
    return isMalformed ? std::nullopt : std::optional(event);
}

uint32_t TrackReader::readVariableLength() {
    uint32_t value = 0;
    for (int index = 0; index < kMaxVariableLengthByteCount; ++index) {
        const uint8_t byte = reader_.readByte();
        value = (value << 7) | (byte & kDataBits);
        if ((byte & kHighBit) == 0) {
            break;
        }
    }
    return value;
}

Event TrackReader::readChannelEvent(uint8_t status) {
    runningStatus_ = status;
    Event event;
    event.type = static_cast<EventType>(status & 0xF0);
    event.channel = status & 0x0F;
    event.number = std::min(reader_.readByte(), kDataBits);
    if (event.type != EventType::ProgramChange && event.type != EventType::ChannelPressure) {
        event.value = std::min(reader_.readByte(), kDataBits);
    }
    if (event.type == EventType::NoteOn && event.value == 0) {
        event.type = EventType::NoteOff;
    }
    return event;
}

Event TrackReader::readSystemEvent(uint8_t status) {
    Event event;
    event.type = static_cast<EventType>(status);
    if (event.type == EventType::Meta) {
        event.number = reader_.readByte();
        event.payload = reader_.readBytes(readVariableLength());
    } else if (event.type == EventType::SystemExclusive || event.type == EventType::Escape) {
        event.payload = reader_.readBytes(readVariableLength());
    } else if (status == kSongPositionStatus) {
        reader_.skipBytes(2);
    } else if (status == kTimeCodeStatus || status == kSongSelectStatus) {
        reader_.skipBytes(1);
    }
    return event;
}

} // namespace starling
