#pragma once

#include "bank/SoundBank.h"
#include "synth/Channel.h"

namespace starling {

struct Note {
    uint8_t channelIndex;
    uint8_t key;
    uint8_t velocity;
};

using VoiceParameters = GeneratorTable<float>;

/// Sums the generators of both zones of `layer`, and the current output of their modulators.
VoiceParameters computeVoiceParameters(const Layer& layer, const Note& note, const Channel& channel);

} // namespace starling
