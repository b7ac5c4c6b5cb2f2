#pragma once

#include <optional>
#include <queue>
#include <tuple>
#include <vector>

#include "song/MidiFile.h"
#include "song/TrackReader.h"

namespace starling {

/// Yields the events of all tracks in playing order, with their time in seconds. It holds one event per
/// track, so its memory does not grow with the song. `file` must outlive it.
class EventStream {
  public:
    explicit EventStream(const MidiFile& file) : file_(file), secondsPerTick_(file.initialSecondsPerTick) {}

    std::optional<Event> readEvent();

  private:
    struct IsLater {
        bool operator()(const Event& first, const Event& second) const {
            return std::tie(first.tick, first.trackIndex) > std::tie(second.tick, second.trackIndex);
        }
    };

    void startDueTracks();
    void enqueueNextEvent(size_t trackIndex);
    void applyTempo(Bytes payload);

    const MidiFile& file_;
    std::vector<TrackReader> readers_;
    std::priority_queue<Event, std::vector<Event>, IsLater> pendingEvents_;
    double secondsPerTick_;
    uint64_t tick_ = 0;
    double seconds_ = 0;
};

} // namespace starling
