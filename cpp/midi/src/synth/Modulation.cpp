#include "synth/Modulation.h"

#include "synth/Units.h"

namespace starling {
namespace {

/// The original SoundFont hardware applied 0.4 dB for each dB of this generator, and banks rely on that.
constexpr float kAttenuationGeneratorScale = 0.4f;

/// Returns the position of the source's input, from 0 to 1.
float readSourceInput(ModulatorSource source, const Note& note, const Channel& channel) {
    constexpr float kValueCount = 128;
    if (source.isController()) {
        const float value = channel.getController(source.getIndex());
        // Pan runs from 1 to 127, so that it reaches both sides and has 64 in the center.
        return source.getIndex() == controller::kPan ? std::max(0.0f, value - 1) / 126 : value / kValueCount;
    }
    switch (static_cast<SourceInput>(source.getIndex())) {
        case SourceInput::Velocity:
            return note.velocity / kValueCount;
        case SourceInput::Key:
            return note.key / kValueCount;
        case SourceInput::KeyPressure:
            return channel.getKeyPressure(note.key) / kValueCount;
        case SourceInput::ChannelPressure:
            return channel.getPressure() / kValueCount;
        case SourceInput::PitchBend:
            return static_cast<float>(channel.getPitchBend()) / (2 * Channel::kPitchBendCenter);
        case SourceInput::PitchBendRange:
            return channel.getPitchBendRangeSemitones() / kValueCount;
        case SourceInput::None:
            break;
    }
    return 1;
}

float applyCurve(SourceCurve curve, float value) {
    if (curve == SourceCurve::Concave) {
        return applyConcaveCurve(value);
    }
    return curve == SourceCurve::Convex ? applyConvexCurve(value) : value;
}

float evaluateSource(ModulatorSource source, const Note& note, const Channel& channel) {
    if (source.isNone()) {
        return 1;
    }
    const float input = readSourceInput(source, note, channel);
    float position = source.isDescending() ? 1 - input : input;
    if (source.getCurve() == SourceCurve::Switch) {
        position = position >= 0.5f ? 1 : 0;
    }
    if (!source.isBipolar()) {
        return applyCurve(source.getCurve(), position);
    }
    const float deflection = 2 * position - 1;
    return std::copysign(applyCurve(source.getCurve(), std::abs(deflection)), deflection);
}

} // namespace

VoiceParameters computeVoiceParameters(const Layer& layer, const Note& note, const Channel& channel) {
    VoiceParameters parameters;
    for (size_t index = 0; index < kGeneratorCount; ++index) {
        parameters.values[index] = static_cast<float>(layer.instrumentZone->generators.values[index] +
                                                      layer.presetZone->generators.values[index]);
    }
    parameters[Generator::Attenuation] *= kAttenuationGeneratorScale;

    for (const Zone* zone : {layer.instrumentZone, layer.presetZone}) {
        for (const Modulator& modulator : zone->modulators) {
            const float output = modulator.amount * evaluateSource(modulator.source, note, channel) *
                                 evaluateSource(modulator.amountSource, note, channel);
            parameters[modulator.destination] += modulator.isAbsolute ? std::abs(output) : output;
        }
    }
    return parameters;
}

} // namespace starling
