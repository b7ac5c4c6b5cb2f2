#include "synth/Envelope.h"

#include "audio/AudioBlock.h"
#include "synth/Units.h"

namespace starling {
namespace {

struct EnvelopeGenerators {
    Generator delay, attack, hold, decay, sustain, keyToHold, keyToDecay;
};

EnvelopeGenerators getEnvelopeGenerators(Envelope::Kind kind) {
    using enum Generator;
    if (kind == Envelope::Kind::Volume) {
        return {VolumeDelay,   VolumeAttack,    VolumeHold,      VolumeDecay,
                VolumeSustain, KeyToVolumeHold, KeyToVolumeDecay};
    }
    return {ModulationDelay,   ModulationAttack,    ModulationHold,      ModulationDecay,
            ModulationSustain, KeyToModulationHold, KeyToModulationDecay};
}

int countWholeBlocks(float seconds) {
    return static_cast<int>(seconds / kBlockSeconds);
}

/// Rounds up, so that a ramp is never steeper than the bank asks for.
int countRampBlocks(float seconds) {
    return countWholeBlocks(seconds) + 1;
}

} // namespace

Envelope::Envelope(Kind kind, const VoiceParameters& parameters, int key) : kind_(kind) {
    const auto [delay, attack, hold, decay, sustain, keyToHold, keyToDecay] = getEnvelopeGenerators(kind);
    const auto keysBelowMiddleC = static_cast<float>(60 - key);
    const float holdTimecents = parameters[hold] + parameters[keyToHold] * keysBelowMiddleC;
    const float decayTimecents = parameters[decay] + parameters[keyToDecay] * keysBelowMiddleC;

    delayBlockCount_ = countWholeBlocks(convertTimecentsToSeconds(parameters[delay]));
    attackBlockCount_ = countRampBlocks(convertTimecentsToSeconds(parameters[attack]));
    holdBlockCount_ = countWholeBlocks(convertTimecentsToSeconds(holdTimecents));
    fallPerBlock_ = 1.0f / countRampBlocks(convertTimecentsToSeconds(decayTimecents));
    floorLevel_ = 1 - convertPermilleToFraction(parameters[sustain]);
}

float Envelope::advanceBlock() {
    const int blockCountAfterDelay = ++elapsedBlockCount_ - delayBlockCount_;
    if (isReleased() || blockCountAfterDelay > attackBlockCount_ + holdBlockCount_) {
        level_ = std::max(floorLevel_, level_ - fallPerBlock_);
    } else if (blockCountAfterDelay >= attackBlockCount_) {
        stage_ = Stage::Held;
        level_ = 1;
    } else if (blockCountAfterDelay > 0) {
        stage_ = Stage::Attack;
        level_ = static_cast<float>(blockCountAfterDelay) / attackBlockCount_;
    }
    return computeOutput();
}

void Envelope::startRelease(float seconds) {
    // The attack has another curve than the release, so the level is converted to keep the output continuous.
    if (stage_ == Stage::Attack && level_ > 0) {
        level_ = kind_ == Kind::Volume ? 1 - convertGainToAttenuation(level_) / kFullAttenuationCentibels
                                       : computeOutput();
    }
    stage_ = Stage::Release;
    fallPerBlock_ = 1.0f / countRampBlocks(seconds);
    floorLevel_ = 0;
}

float Envelope::computeOutput() const {
    if (kind_ == Kind::Modulation) {
        return stage_ == Stage::Attack ? applyConvexCurve(level_) : level_;
    }
    return hasPeaked() && level_ > 0 ? convertAttenuationToGain((1 - level_) * kFullAttenuationCentibels)
                                     : level_;
}

} // namespace starling
