#include "synth/ChannelSet.h"

namespace starling {
namespace {

constexpr size_t kDrumChannelIndex = 9;

constexpr uint8_t kRolandId = 0x41;
constexpr uint8_t kYamahaId = 0x43;
constexpr uint8_t kNonRealTimeId = 0x7E;
constexpr uint8_t kRealTimeId = 0x7F;

// The bytes after the device id, as big-endian numbers.
constexpr uint32_t kGm1SystemOn = 0x09'01;
constexpr uint32_t kGm2SystemOn = 0x09'03;
constexpr uint32_t kXgSystemOn = 0x4C'00'00'7E;
constexpr uint32_t kMasterVolume = 0x04'01;
constexpr uint32_t kMasterFineTuning = 0x04'03;
constexpr uint32_t kMasterCoarseTuning = 0x04'04;
constexpr uint32_t kGsSetParameter = 0x42'12;

constexpr uint32_t kGsResetAddress = 0x40'00'7F;
constexpr uint32_t kGsSystemModeAddress = 0x00'00'7F;
constexpr uint32_t kGsRhythmPartAddress = 0x40'10'15;
constexpr uint32_t kGsPartMask = 0x00'0F'00;

/// GS counts the drum channel first: its parts 0 to 15 are the channels 10, 1 to 9, and 11 to 16.
size_t convertGsPartToChannelIndex(size_t part) {
    if (part == 0) {
        return kDrumChannelIndex;
    }
    return part <= kDrumChannelIndex ? part - 1 : part;
}

} // namespace

void ChannelSet::handleSystemExclusive(Bytes message) {
    ByteReader reader(message);
    const uint8_t manufacturerId = reader.readByte();
    reader.skipBytes(1); // The device id: a file addresses whichever device its author had.
    if (manufacturerId == kNonRealTimeId) {
        const uint32_t command = reader.readBigEndian(2);
        if (command == kGm1SystemOn || command == kGm2SystemOn) {
            reset(MidiStandard::GeneralMidi);
        }
    } else if (manufacturerId == kRealTimeId) {
        handleRealTimeMessage(reader);
    } else if (manufacturerId == kRolandId) {
        handleRolandMessage(reader);
    } else if (manufacturerId == kYamahaId && reader.readBigEndian(4) == kXgSystemOn) {
        reset(MidiStandard::YamahaXg);
    }
}

void ChannelSet::reset(MidiStandard standard) {
    for (size_t index = 0; index < channels_.size(); ++index) {
        channels_[index] = Channel(standard, index == kDrumChannelIndex);
    }
    masterGain_ = 1;
    coarseTuningCents_ = 0;
    fineTuningCents_ = 0;
}

void ChannelSet::handleRealTimeMessage(ByteReader body) {
    const uint32_t command = body.readBigEndian(2);
    const uint8_t lsb = body.readByte();
    const uint8_t msb = body.readByte();
    if (body.hasOverrun() || msb > 127) {
        return;
    }
    if (command == kMasterVolume) {
        const float volume = msb / 127.0f;
        masterGain_ = volume * volume;
    } else if (command == kMasterFineTuning) {
        fineTuningCents_ = convertFineTuningToCents(msb, lsb);
    } else if (command == kMasterCoarseTuning) {
        coarseTuningCents_ = convertCoarseTuningToCents(msb);
    }
}

/// The checksum after the value is ignored, because files often have a wrong one.
void ChannelSet::handleRolandMessage(ByteReader body) {
    const uint32_t command = body.readBigEndian(2);
    const uint32_t address = body.readBigEndian(3);
    const uint8_t value = body.readByte();
    if (body.hasOverrun() || command != kGsSetParameter) {
        return;
    }
    if (address == kGsResetAddress || address == kGsSystemModeAddress) {
        reset(MidiStandard::RolandGs);
    } else if ((address & ~kGsPartMask) == kGsRhythmPartAddress) {
        channels_[convertGsPartToChannelIndex((address & kGsPartMask) >> 8)].setDrumPart(value != 0);
    }
}

} // namespace starling
