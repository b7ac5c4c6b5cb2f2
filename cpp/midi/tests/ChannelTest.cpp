#include "bank/SoundBank.h"
#include "support/Buffer.h"
#include "support/Test.h"
#include "synth/ChannelSet.h"

namespace starling {
namespace {

using namespace controller;

const Buffer kGsReset{0x41, 0x10, 0x42, 0x12, 0x40, 0x00, 0x7F, 0x00, 0x41, 0xF7};

Channel applyControllers(const std::vector<std::pair<uint8_t, uint8_t>>& changes,
                         Channel channel = Channel()) {
    for (const auto& [number, value] : changes) {
        channel.handleEvent({.type = EventType::ControlChange, .number = number, .value = value});
    }
    return channel;
}

int selectBank(const Channel& initialChannel, uint8_t msb, uint8_t lsb = 0) {
    Channel channel = applyControllers({{kBankMsb, msb}, {kBankLsb, lsb}}, initialChannel);
    channel.handleEvent({.type = EventType::ProgramChange});
    return channel.getBankNumber();
}

ChannelSet applyMessage(const Buffer& message, ChannelSet channels = {}) {
    channels.handleSystemExclusive(message);
    return channels;
}

TEST("channel 10 stays on drums after selecting bank 0") {
    EXPECT(selectBank(ChannelSet()[9], 0) == kDrumBankNumber);
}

TEST("a bank select waits for the program change") {
    EXPECT(applyControllers({{kBankMsb, 8}}).getBankNumber() == 0);
    EXPECT(selectBank(Channel(), 8) == 8);
}

TEST("the banks 120, 126 and 127 are drums") {
    for (const uint8_t msb : {120, 126, 127}) {
        EXPECT(selectBank(Channel(), msb) == kDrumBankNumber);
    }
}

TEST("bank 121 is melodic, also on channel 10") {
    EXPECT(selectBank(ChannelSet()[9], 121, 1) == 1);
}

TEST("bank 127 is melodic after a GS reset") {
    EXPECT(selectBank(applyMessage(kGsReset)[0], 127) == 127);
}

TEST("XG System On with any device id makes the LSB select the variation") {
    EXPECT(selectBank(applyMessage({0x43, 0x17, 0x4C, 0x00, 0x00, 0x7E, 0x00, 0xF7})[0], 0, 8) == 8);
}

TEST("a GS rhythm part message selects the kit at once, despite a wrong checksum") {
    const ChannelSet channels = applyMessage({0x41, 0x10, 0x42, 0x12, 0x40, 0x11, 0x15, 0x02, 0x00, 0xF7});
    EXPECT(channels[0].getBankNumber() == kDrumBankNumber);
}

TEST("a GS rhythm part message can make channel 10 melodic") {
    EXPECT(applyMessage({0x41, 0x10, 0x42, 0x12, 0x40, 0x10, 0x15, 0x00, 0x1B, 0xF7})[9].getBankNumber() ==
           0);
}

TEST("GM System On resets the channels") {
    ChannelSet channels;
    channels[3] = applyControllers({{kVolume, 5}});
    EXPECT(applyMessage({0x7E, 0x7F, 0x09, 0x01, 0xF7}, channels)[3].getController(kVolume) == 100);
}

TEST("the master volume follows a square law") {
    EXPECT_NEAR(applyMessage({0x7F, 0x7F, 0x04, 0x01, 0x00, 0x40, 0xF7}).getMasterGain(), 0.25, 0.01);
}

TEST("the master coarse tuning counts semitones") {
    EXPECT(applyMessage({0x7F, 0x7F, 0x04, 0x04, 0x00, 0x42, 0xF7}).getMasterTuningCents() == 200);
}

TEST("a truncated system exclusive message is ignored") {
    EXPECT(applyMessage({0x7F, 0x7F, 0x04, 0x01}).getMasterGain() == 1);
}

TEST("the pitch bend range includes cents") {
    const Channel channel =
        applyControllers({{kRpnMsb, 0}, {kRpnLsb, 0}, {kDataEntryMsb, 12}, {kDataEntryLsb, 50}});
    EXPECT(channel.getPitchBendRangeSemitones() == 12.5f);
}

TEST("data entry is kept for each parameter") {
    const Channel channel = applyControllers(
        {{kRpnMsb, 0}, {kRpnLsb, 2}, {kDataEntryMsb, 66}, {kRpnLsb, 0}, {kDataEntryLsb, 50}});
    EXPECT(channel.getPitchBendRangeSemitones() == 2.5f);
    EXPECT(channel.getTuningCents() == 200);
}

TEST("data entry for an NRPN leaves the last RPN alone") {
    const Channel channel =
        applyControllers({{kRpnMsb, 0}, {kRpnLsb, 0}, {kNrpnMsb, 1}, {kDataEntryMsb, 70}});
    EXPECT(channel.getPitchBendRangeSemitones() == 2);
}

TEST("Reset All Controllers resets the expression and keeps the volume") {
    const Channel channel = applyControllers({{kVolume, 30}, {kExpression, 30}, {kResetAll, 0}});
    EXPECT(channel.getController(kExpression) == 127);
    EXPECT(channel.getController(kVolume) == 30);
}

} // namespace
} // namespace starling
