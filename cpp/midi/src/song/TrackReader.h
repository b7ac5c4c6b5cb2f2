#pragma once

#include <optional>

#include "song/Event.h"

namespace starling {

/// Decodes the events of one track chunk.
class TrackReader {
  public:
    TrackReader(Bytes track, uint64_t startTick) : reader_(track), tick_(startTick) {}

    /// Returns nothing after the end-of-track event, and where the track is truncated or malformed.
    std::optional<Event> readEvent();

  private:
    uint32_t readVariableLength();
    Event readChannelEvent(uint8_t status);
    Event readSystemEvent(uint8_t status);

    ByteReader reader_;
    uint64_t tick_;
    uint8_t runningStatus_ = 0;
    bool hasEnded_ = false;
};

} // namespace starling
