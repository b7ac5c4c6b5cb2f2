#include "synth/Synthesizer.h"

namespace starling {
namespace {

constexpr float kExclusiveClassFadeSeconds = 0.9f;
constexpr float kAllSoundOffFadeSeconds = 0.016f;

} // namespace

template <typename Visit>
void Synthesizer::visitVoices(uint8_t channelIndex, Visit visit) {
    for (Voice& voice : voices_) {
        if (voice.getNote().channelIndex == channelIndex) {
            visit(voice);
        }
    }
}

void Synthesizer::handleEvent(const Event& event) {
    switch (event.type) {
        case EventType::NoteOn:
            startNote({event.channel, event.number, event.value});
            break;
        case EventType::NoteOff:
            releaseKey(event.channel, event.number);
            break;
        case EventType::ControlChange:
            applyControllerToNotes(event);
            updateChannel(event);
            break;
        case EventType::KeyPressure:
        case EventType::ProgramChange:
        case EventType::ChannelPressure:
        case EventType::PitchBend:
            updateChannel(event);
            break;
        case EventType::SystemExclusive:
            channels_.handleSystemExclusive(event.payload);
            for (Voice& voice : voices_) {
                voice.invalidateParameters();
            }
            break;
        default:
            break;
    }
}

void Synthesizer::releaseAllNotes() {
    using namespace controller;
    for (uint8_t channelIndex = 0; channelIndex < kChannelCount; ++channelIndex) {
        for (const uint8_t number : {kSustainPedal, kSostenutoPedal, kAllNotesOff}) {
            handleEvent({.type = EventType::ControlChange, .channel = channelIndex, .number = number});
        }
    }
}

MixBlock Synthesizer::renderBlock() {
    std::array<SignalPath*, kMaxVoiceCount> paths;
    for (size_t index = 0; index < voices_.size();) {
        if (voices_[index].hasEnded()) {
            voices_[index] = voices_.back();
            voices_.pop_back();
        } else {
            paths[index] = &voices_[index].advanceBlock();
            ++index;
        }
    }
    return mixBlock(std::span(paths).first(voices_.size()));
}

void Synthesizer::startNote(const Note& note) {
    const Channel& channel = channels_[note.channelIndex];
    const Preset* preset = bank_.findPreset(channel.getBankNumber(), channel.getProgram());
    if (preset == nullptr) {
        return;
    }
    releaseKey(note.channelIndex, note.key);
    const std::vector<Layer> layers = bank_.findLayers(*preset, note.key, note.velocity);
    // This comes first, so that the layers of one note do not end each other.
    for (const Layer& layer : layers) {
        if (const int exclusiveClass = layer.instrumentZone->generators[Generator::ExclusiveClass]) {
            endExclusiveClass(note.channelIndex, exclusiveClass);
        }
    }
    for (const Layer& layer : layers) {
        addVoice(Voice(bank_.points, layer, note, channels_));
    }
}

void Synthesizer::releaseKey(uint8_t channelIndex, uint8_t key) {
    visitVoices(channelIndex, [key](Voice& voice) {
        if (voice.getNote().key == key) {
            voice.releaseKey();
        }
    });
}

void Synthesizer::endExclusiveClass(uint8_t channelIndex, int exclusiveClass) {
    visitVoices(channelIndex, [exclusiveClass](Voice& voice) {
        if (voice.getExclusiveClass() == exclusiveClass) {
            voice.fadeOut(kExclusiveClassFadeSeconds);
        }
    });
}

void Synthesizer::addVoice(const Voice& voice) {
    if (voices_.size() < kMaxVoiceCount) {
        voices_.push_back(voice);
        return;
    }
    const auto hasLowerPriority = [](const Voice& first, const Voice& second) {
        return first.getPriority() < second.getPriority();
    };
    *std::min_element(voices_.begin(), voices_.end(), hasLowerPriority) = voice;
}

void Synthesizer::applyControllerToNotes(const Event& event) {
    const uint8_t previousValue = channels_[event.channel].getController(event.number);
    if (event.number == controller::kAllSoundOff) {
        visitVoices(event.channel, [](Voice& voice) { voice.fadeOut(kAllSoundOffFadeSeconds); });
    } else if (event.number >= controller::kAllNotesOff) {
        visitVoices(event.channel, [](Voice& voice) { voice.releaseKey(); });
    } else if (event.number == controller::kSostenutoPedal && !isPedalDown(previousValue)) {
        visitVoices(event.channel, [](Voice& voice) { voice.captureWithSostenuto(); });
    }
}

void Synthesizer::updateChannel(const Event& event) {
    channels_[event.channel].handleEvent(event);
    visitVoices(event.channel, [](Voice& voice) {
        voice.invalidateParameters();
        voice.releaseUnlessHeld();
    });
}

} // namespace starling
