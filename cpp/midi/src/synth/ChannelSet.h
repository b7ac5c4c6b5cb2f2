#pragma once

#include <array>

#include "synth/Channel.h"

namespace starling {

/// The sixteen channels and the master settings, which system exclusive messages change together.
class ChannelSet {
  public:
    ChannelSet() { reset(MidiStandard::GeneralMidi); }

    Channel& operator[](size_t index) { return channels_[index]; }
    const Channel& operator[](size_t index) const { return channels_[index]; }

    float getMasterGain() const { return masterGain_; }
    float getMasterTuningCents() const { return coarseTuningCents_ + fineTuningCents_; }

    /// `message` starts after the F0 byte. Unknown messages are ignored.
    void handleSystemExclusive(Bytes message);

  private:
    void reset(MidiStandard standard);
    void handleRealTimeMessage(ByteReader body);
    void handleRolandMessage(ByteReader body);

    std::array<Channel, kChannelCount> channels_;
    float masterGain_;
    float coarseTuningCents_;
    float fineTuningCents_;
};

} // namespace starling
