#include "synth/Voice.h"

#include <numbers>

namespace starling {
namespace {

/// About 10 ms. Drum parts often end a note on the tick that starts it.
constexpr int kMinNoteBlockCount = 7;
/// About 16 ms. A shorter release clicks.
constexpr float kMinReleaseTimecents = -7200;
/// At this gain, even a full-scale sample peaks below -75 dBFS in the output.
constexpr float kInaudibleGain = 2.5e-4f;

constexpr float kMinCutoffCents = 1500;
constexpr float kMaxCutoffCents = 13'500;
/// A smaller move of the cutoff is inaudible, and not worth new coefficients.
constexpr float kCutoffToleranceCents = 10;

Note applyFixedValues(Note note, const Zone& zone) {
    const auto chooseValue = [&](Generator generator, uint8_t playedValue) {
        const int fixedValue = zone.generators[generator];
        return fixedValue >= 0 && fixedValue <= 127 ? static_cast<uint8_t>(fixedValue) : playedValue;
    };
    note.key = chooseValue(Generator::FixedKey, note.key);
    note.velocity = chooseValue(Generator::FixedVelocity, note.velocity);
    return note;
}

BusGains computeBusGains(const VoiceParameters& parameters, float gain) {
    const float panAngle =
        convertPermilleToFraction(parameters[Generator::Pan] + 500) * std::numbers::pi_v<float> / 2;
    return {
        .left = gain * std::cos(panAngle),
        .right = gain * std::sin(panAngle),
        .reverb = gain * convertPermilleToFraction(parameters[Generator::ReverbSend]),
        .chorus = gain * convertPermilleToFraction(parameters[Generator::ChorusSend]),
    };
}

} // namespace

Voice::Voice(Bytes bankPoints, const Layer& layer, const Note& note, const ChannelSet& channels)
    : channels_(&channels),
      layer_(layer),
      note_(note),
      soundingNote_(applyFixedValues(note, *layer.instrumentZone)),
      parameters_(computeVoiceParameters(layer, soundingNote_, getChannel())),
      volumeEnvelope_(Envelope::Kind::Volume, parameters_, soundingNote_.key),
      modulationEnvelope_(Envelope::Kind::Modulation, parameters_, soundingNote_.key),
      modulationLfo_(parameters_[Generator::ModulationLfoDelay]),
      vibratoLfo_(parameters_[Generator::VibratoLfoDelay]),
      path_{.player = SamplePlayer(bankPoints, layer, parameters_)} {
    applyParameters();
}

float Voice::getPriority() const {
    // Every held note outranks every released one. Within each group, the louder voice wins.
    const float loudness = volumeEnvelope_.hasPeaked() ? std::min(1.0f, path_.targetGain) : baseGain_;
    return volumeEnvelope_.isReleased() ? loudness : 1 + loudness;
}

void Voice::releaseUnlessHeld() {
    if (isKeyDown_ || volumeEnvelope_.isReleased() || ageInBlocks_ < kMinNoteBlockCount) {
        return;
    }
    const Channel& channel = getChannel();
    if (isPedalDown(channel.getController(controller::kSustainPedal)) ||
        (isCapturedBySostenuto_ && isPedalDown(channel.getController(controller::kSostenutoPedal)))) {
        return;
    }
    const float volumeTimecents = std::max(kMinReleaseTimecents, parameters_[Generator::VolumeRelease]);
    volumeEnvelope_.startRelease(convertTimecentsToSeconds(volumeTimecents));
    modulationEnvelope_.startRelease(convertTimecentsToSeconds(parameters_[Generator::ModulationRelease]));
    path_.player.handleRelease();
}

SignalPath& Voice::advanceBlock() {
    using enum Generator;
    if (areParametersStale_) {
        parameters_ = computeVoiceParameters(layer_, soundingNote_, getChannel());
        applyParameters();
        areParametersStale_ = false;
    }
    releaseUnlessHeld();
    ++ageInBlocks_;

    const float volume = volumeEnvelope_.advanceBlock();
    const float envelope = modulationEnvelope_.advanceBlock();
    const float lfo = modulationLfo_.advanceBlock();
    const float vibrato = vibratoLfo_.advanceBlock();
    setPitch(basePitchCents_ + envelope * parameters_[ModulationEnvelopeToPitch] +
             lfo * parameters_[ModulationLfoToPitch] + vibrato * parameters_[VibratoLfoToPitch]);
    setCutoff(parameters_[FilterCutoff] + envelope * parameters_[ModulationEnvelopeToCutoff] +
              lfo * parameters_[ModulationLfoToCutoff]);

    path_.targetGain = baseGain_ * volume;
    // A held note that only a controller has silenced can return, so there the envelope alone decides.
    const float remainingGain = volumeEnvelope_.isReleased() ? path_.targetGain : volume;
    isInaudible_ = volumeEnvelope_.hasPeaked() && remainingGain < kInaudibleGain;
    if (const float depth = parameters_[ModulationLfoToVolume]; depth != 0) {
        path_.targetGain *= convertAttenuationToGain(std::max(-kFullAttenuationCentibels, -lfo * depth));
    }
    return path_;
}

void Voice::applyParameters() {
    modulationLfo_.setFrequency(parameters_[Generator::ModulationLfoFrequency]);
    vibratoLfo_.setFrequency(parameters_[Generator::VibratoLfoFrequency]);
    basePitchCents_ = computeBasePitchCents();
    baseGain_ = convertAttenuationToGain(std::clamp(parameters_[Generator::Attenuation], 0.0f, 1440.0f));
    filterQuality_ = convertResonanceToQuality(parameters_[Generator::FilterResonance]);
    appliedCutoffCents_.reset();
    // The specification lowers the whole sound by half the height of the resonance peak.
    const float resonanceGain = 1 / std::sqrt(filterQuality_);
    path_.busGains = computeBusGains(parameters_, resonanceGain * channels_->getMasterGain());
}

float Voice::computeBasePitchCents() const {
    const int zoneRootKey = layer_.instrumentZone->generators[Generator::RootKey];
    const int rootKey = zoneRootKey >= 0 ? zoneRootKey : layer_.sample->rootKey;
    const float keyCents =
        static_cast<float>(soundingNote_.key - rootKey) * parameters_[Generator::CentsPerKey];
    const float zoneCents = 100 * parameters_[Generator::CoarseTuning] + parameters_[Generator::FineTuning];
    const bool isDrum = getChannel().getBankNumber() == kDrumBankNumber;
    const float songCents = getChannel().getTuningCents() + (isDrum ? 0 : channels_->getMasterTuningCents());
    return keyCents + zoneCents + songCents + layer_.sample->correctionCents;
}

void Voice::setPitch(float cents) {
    if (cents != appliedPitchCents_) {
        appliedPitchCents_ = cents;
        const float originalSpeed = static_cast<float>(layer_.sample->sampleRate) / kSampleRate;
        path_.player.setSpeed(originalSpeed * convertCentsToRatio(cents));
    }
}

void Voice::setCutoff(float cents) {
    const float cutoffCents = std::clamp(cents, kMinCutoffCents, kMaxCutoffCents);
    if (!appliedCutoffCents_ || std::abs(cutoffCents - *appliedCutoffCents_) > kCutoffToleranceCents) {
        appliedCutoffCents_ = cutoffCents;
        tuneFilter(path_.filter, cutoffCents, filterQuality_);
    }
}

} // namespace starling
