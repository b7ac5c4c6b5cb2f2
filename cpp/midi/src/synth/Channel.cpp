#include "synth/Channel.h"

#include "bank/SoundBank.h"

namespace starling {
namespace {

constexpr uint8_t kGm2DrumBank = 120;
constexpr uint8_t kGm2MelodicBank = 121;
constexpr uint8_t kXgEffectsKitBank = 126;
constexpr uint8_t kXgDrumBank = 127;
constexpr uint8_t kNullParameter = 127;

} // namespace

float convertFineTuningToCents(uint8_t msb, uint8_t lsb) {
    return static_cast<float>(msb * 128 + lsb - 8192) * 100 / 8192;
}

float convertCoarseTuningToCents(uint8_t msb) {
    return static_cast<float>(msb - 64) * 100;
}

Channel::Channel(MidiStandard standard, bool isDrumPart) : standard_(standard), isDrumPart_(isDrumPart) {
    controllers_[controller::kVolume] = 100;
    controllers_[controller::kPan] = 64;
    controllers_[controller::kReverbSend] = 40;
    // The sound controllers, such as brightness, are relative to their center.
    std::fill(&controllers_[70], &controllers_[80], 64);
    resetControllers();
    bankNumber_ = resolveBankNumber();
}

void Channel::handleEvent(const Event& event) {
    switch (event.type) {
        case EventType::ControlChange:
            setController(event.number, event.value);
            break;
        case EventType::ProgramChange:
            program_ = event.number;
            bankNumber_ = resolveBankNumber();
            break;
        case EventType::KeyPressure:
            keyPressures_[event.number] = event.value;
            break;
        case EventType::ChannelPressure:
            pressure_ = event.number;
            break;
        case EventType::PitchBend:
            pitchBend_ = event.value * 128 + event.number;
            break;
        default:
            break;
    }
}

void Channel::setDrumPart(bool isDrumPart) {
    if (isDrumPart != isDrumPart_) {
        isDrumPart_ = isDrumPart;
        bankNumber_ = isDrumPart ? kDrumBankNumber : 0;
        program_ = 0;
    }
}

float Channel::getPitchBendRangeSemitones() const {
    const auto [semitones, cents] = parameters_[kPitchBendRange];
    return semitones + cents / 100.0f;
}

float Channel::getTuningCents() const {
    return convertCoarseTuningToCents(parameters_[kCoarseTuning].msb) +
           convertFineTuningToCents(parameters_[kFineTuning].msb, parameters_[kFineTuning].lsb);
}

void Channel::setController(uint8_t number, uint8_t value) {
    using namespace controller;
    controllers_[number] = value;
    if (number == kRpnMsb || number == kRpnLsb) {
        isRpnSelected_ = true;
    } else if (number == kNrpnMsb || number == kNrpnLsb) {
        isRpnSelected_ = false;
    } else if (number == kDataEntryMsb || number == kDataEntryLsb) {
        enterParameterData(number, value);
    } else if (number == kResetAll) {
        resetControllers();
    }
}

void Channel::enterParameterData(uint8_t number, uint8_t value) {
    const size_t index = controllers_[controller::kRpnMsb] * 128 + controllers_[controller::kRpnLsb];
    if (!isRpnSelected_ || index >= parameters_.size()) {
        return;
    }
    if (number == controller::kDataEntryMsb) {
        parameters_[index] = {value, 0};
    } else {
        parameters_[index].lsb = value;
    }
}

/// "Reset All Controllers" keeps the program, volume, pan, effect sends and parameter values.
void Channel::resetControllers() {
    using namespace controller;
    for (const uint8_t number : {kModulationWheel, kSustainPedal, kSostenutoPedal, kSoftPedal}) {
        controllers_[number] = 0;
    }
    controllers_[kExpression] = 127;
    controllers_[kRpnMsb] = kNullParameter;
    controllers_[kRpnLsb] = kNullParameter;
    keyPressures_.fill(0);
    pressure_ = 0;
    pitchBend_ = kPitchBendCenter;
}

int Channel::resolveBankNumber() const {
    const uint8_t msb = controllers_[controller::kBankMsb];
    const uint8_t lsb = controllers_[controller::kBankLsb];
    if (msb == kGm2MelodicBank) {
        return lsb;
    }
    // GS has melodic instruments under the numbers of the XG kits.
    const bool isXgKit =
        standard_ != MidiStandard::RolandGs && (msb == kXgEffectsKitBank || msb == kXgDrumBank);
    if (isDrumPart_ || isXgKit || msb == kGm2DrumBank) {
        return kDrumBankNumber;
    }
    return standard_ == MidiStandard::YamahaXg ? lsb : msb;
}

} // namespace starling
