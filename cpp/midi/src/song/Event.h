#pragma once

#include "io/ByteReader.h"

namespace starling {

constexpr int kChannelCount = 16;
constexpr int kKeyCount = 128;

/// The values are status bytes without the channel.
enum class EventType : uint8_t {
    NoteOff = 0x80,
    NoteOn = 0x90,
    KeyPressure = 0xA0,
    ControlChange = 0xB0,
    ProgramChange = 0xC0,
    ChannelPressure = 0xD0,
    PitchBend = 0xE0,
    SystemExclusive = 0xF0,
    Escape = 0xF7,
    Meta = 0xFF,
};

namespace meta {
constexpr uint8_t kText = 0x01;
constexpr uint8_t kTrackName = 0x03;
constexpr uint8_t kLyric = 0x05;
constexpr uint8_t kEndOfTrack = 0x2F;
constexpr uint8_t kTempo = 0x51;
} // namespace meta

namespace controller {
constexpr uint8_t kBankMsb = 0;
constexpr uint8_t kModulationWheel = 1;
constexpr uint8_t kDataEntryMsb = 6;
constexpr uint8_t kVolume = 7;
constexpr uint8_t kPan = 10;
constexpr uint8_t kExpression = 11;
constexpr uint8_t kBankLsb = 32;
constexpr uint8_t kDataEntryLsb = 38;
constexpr uint8_t kSustainPedal = 64;
constexpr uint8_t kSostenutoPedal = 66;
constexpr uint8_t kSoftPedal = 67;
constexpr uint8_t kReverbSend = 91;
constexpr uint8_t kChorusSend = 93;
constexpr uint8_t kNrpnLsb = 98;
constexpr uint8_t kNrpnMsb = 99;
constexpr uint8_t kRpnLsb = 100;
constexpr uint8_t kRpnMsb = 101;
constexpr uint8_t kAllSoundOff = 120;
constexpr uint8_t kResetAll = 121;
/// The mode messages above this number also turn all notes off.
constexpr uint8_t kAllNotesOff = 123;
} // namespace controller

constexpr bool isPedalDown(uint8_t controllerValue) {
    return controllerValue >= 64;
}

struct Event {
    EventType type = EventType::Meta;
    uint8_t channel = 0;
    /// The first data byte (a key, controller or program), or the type of a meta event.
    uint8_t number = 0;
    /// The second data byte (a velocity or a controller's value).
    uint8_t value = 0;
    /// The content of a meta or system exclusive event. It points into the file.
    Bytes payload{};
    size_t trackIndex = 0;
    uint64_t tick = 0;
    double seconds = 0;

    bool isMeta(uint8_t metaType) const { return type == EventType::Meta && number == metaType; }
};

} // namespace starling
