#pragma once

#include <optional>

#include "synth/ChannelSet.h"
#include "synth/Envelope.h"
#include "synth/Lfo.h"
#include "synth/Mixer.h"

namespace starling {

/// One sounding layer of a note. Once a block, it turns its envelopes, LFOs and parameters into the pitch,
/// cutoff and gain of its `SignalPath`.
class Voice {
  public:
    Voice(Bytes bankPoints, const Layer& layer, const Note& note, const ChannelSet& channels);

    const Note& getNote() const { return note_; }
    /// A note ends the other notes of its class, as a closed hi-hat ends an open one. 0 is no class.
    int getExclusiveClass() const { return layer_.instrumentZone->generators[Generator::ExclusiveClass]; }
    bool hasEnded() const { return isInaudible_ || path_.player.hasEnded(); }
    /// At the voice limit, the voice with the lowest priority is replaced.
    float getPriority() const;

    /// The release starts once no pedal holds the note.
    void releaseKey() { isKeyDown_ = false; }
    /// Fades out within `seconds`, whatever holds the note.
    void fadeOut(float seconds) { volumeEnvelope_.startRelease(seconds); }
    void captureWithSostenuto() { isCapturedBySostenuto_ = isKeyDown_; }
    /// Must follow each change to the channel's pedals, because a pedal can rise and fall within one block.
    void releaseUnlessHeld();
    /// Makes the next block evaluate the modulators again.
    void invalidateParameters() { areParametersStale_ = true; }

    /// Moves on by one block, and returns the path for the mixer to run.
    SignalPath& advanceBlock();

  private:
    const Channel& getChannel() const { return (*channels_)[note_.channelIndex]; }
    void applyParameters();
    float computeBasePitchCents() const;
    void setPitch(float cents);
    void setCutoff(float cents);

    const ChannelSet* channels_;
    Layer layer_;
    Note note_;
    /// `note_` with the zone's fixed key and velocity, if it has them.
    Note soundingNote_;
    VoiceParameters parameters_;
    Envelope volumeEnvelope_;
    Envelope modulationEnvelope_;
    Lfo modulationLfo_;
    Lfo vibratoLfo_;
    SignalPath path_;

    float baseGain_ = 0;
    float basePitchCents_ = 0;
    float filterQuality_ = 0;
    std::optional<float> appliedPitchCents_;
    std::optional<float> appliedCutoffCents_;
    int ageInBlocks_ = 0;
    bool isKeyDown_ = true;
    bool isCapturedBySostenuto_ = false;
    bool areParametersStale_ = false;
    bool isInaudible_ = false;
};

} // namespace starling
