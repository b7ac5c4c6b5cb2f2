#include "song/EventStream.h"

namespace starling {

std::optional<Event> EventStream::readEvent() {
    startDueTracks();
    if (pendingEvents_.empty()) {
        return std::nullopt;
    }
    Event event = pendingEvents_.top();
    pendingEvents_.pop();
    enqueueNextEvent(event.trackIndex);

    seconds_ += static_cast<double>(event.tick - tick_) * secondsPerTick_;
    tick_ = event.tick;
    event.seconds = seconds_;
    if (event.isMeta(meta::kTempo)) {
        applyTempo(event.payload);
    }
    return event;
}

void EventStream::startDueTracks() {
    while (readers_.size() < file_.tracks.size() && (!file_.isSequential || pendingEvents_.empty())) {
        const size_t trackIndex = readers_.size();
        readers_.emplace_back(file_.tracks[trackIndex], tick_);
        enqueueNextEvent(trackIndex);
    }
}

void EventStream::enqueueNextEvent(size_t trackIndex) {
    if (std::optional<Event> event = readers_[trackIndex].readEvent()) {
        event->trackIndex = trackIndex;
        pendingEvents_.push(*event);
    }
}

void EventStream::applyTempo(Bytes payload) {
    ByteReader reader(payload);
    const uint32_t microsecondsPerBeat = reader.readBigEndian(3);
    if (file_.ticksPerBeat > 0 && microsecondsPerBeat > 0 && !reader.hasOverrun()) {
        secondsPerTick_ = microsecondsPerBeat / 1e6 / file_.ticksPerBeat;
    }
}

} // namespace starling
