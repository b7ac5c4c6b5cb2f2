#include "bank/Modulator.h"

#include "song/Event.h"

namespace starling {
namespace {

/// Bounds the work for each note. Real banks stay far below it.
constexpr size_t kMaxModulatorsPerZone = 64;

bool isSupportedController(uint8_t number) {
    using namespace controller;
    const bool selectsParameter = number >= kNrpnLsb && number <= kRpnMsb;
    return number != kBankMsb && number != kBankLsb && number != kDataEntryMsb && number != kDataEntryLsb &&
           !selectsParameter && number < kAllSoundOff;
}

bool isSupportedSource(ModulatorSource source) {
    if (source.getCurve() > SourceCurve::Switch) {
        return false;
    }
    if (source.isController()) {
        return isSupportedController(source.getIndex());
    }
    switch (static_cast<SourceInput>(source.getIndex())) {
        case SourceInput::None:
        case SourceInput::Velocity:
        case SourceInput::Key:
        case SourceInput::KeyPressure:
        case SourceInput::ChannelPressure:
        case SourceInput::PitchBend:
        case SourceInput::PitchBendRange:
            return true;
    }
    return false;
}

ModulatorSource createSource(SourceInput input, uint16_t flags = 0) {
    return {static_cast<uint16_t>(static_cast<int>(input) | flags)};
}

ModulatorSource createSource(uint8_t controllerNumber, uint16_t flags = 0) {
    return {static_cast<uint16_t>(controllerNumber | ModulatorSource::kControllerFlag | flags)};
}

} // namespace

bool isSupportedModulator(const Modulator& modulator) {
    return isKnownGenerator(modulator.destination) && !modulator.source.isNone() &&
           isSupportedSource(modulator.source) && isSupportedSource(modulator.amountSource);
}

void setModulator(std::vector<Modulator>& modulators, const Modulator& modulator) {
    for (Modulator& existing : modulators) {
        if (existing.source == modulator.source && existing.amountSource == modulator.amountSource &&
            existing.destination == modulator.destination) {
            existing = modulator;
            return;
        }
    }
    if (modulators.size() < kMaxModulatorsPerZone) {
        modulators.push_back(modulator);
    }
}

std::vector<Modulator> createDefaultModulators() {
    constexpr uint16_t kBipolar = ModulatorSource::kBipolarFlag;
    constexpr uint16_t kDescendingConcave =
        ModulatorSource::kDescendingFlag |
        (static_cast<int>(SourceCurve::Concave) << ModulatorSource::kCurveShift);
    // Section 8.4 also lists velocity to cutoff. Banks are voiced on synthesizers that omit it.
    return {
        {createSource(SourceInput::Velocity, kDescendingConcave), Generator::Attenuation, 960},
        {createSource(controller::kVolume, kDescendingConcave), Generator::Attenuation, 960},
        {createSource(controller::kExpression, kDescendingConcave), Generator::Attenuation, 960},
        {createSource(SourceInput::ChannelPressure), Generator::VibratoLfoToPitch, 50},
        {createSource(controller::kModulationWheel), Generator::VibratoLfoToPitch, 50},
        {createSource(controller::kPan, kBipolar), Generator::Pan, 500},
        {createSource(controller::kReverbSend), Generator::ReverbSend, 200},
        {createSource(controller::kChorusSend), Generator::ChorusSend, 200},
        {createSource(SourceInput::PitchBend, kBipolar), Generator::FineTuning, 12'800,
         createSource(SourceInput::PitchBendRange)},
    };
}

} // namespace starling
