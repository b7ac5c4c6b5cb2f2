#pragma once

#include "synth/Modulation.h"

namespace starling {

/// A level that waits at 0 (delay), rises to 1 (attack), stays there (hold), falls to the sustain level
/// (decay), and falls to 0 when the note ends (release).
class Envelope {
  public:
    enum class Kind {
        /// The output is a gain. It rises linearly, and falls linearly in decibels.
        Volume,
        /// The output moves the pitch and the cutoff. It rises along the convex curve, and falls linearly.
        Modulation,
    };

    Envelope(Kind kind, const VoiceParameters& parameters, int key);

    /// Moves on by one block, and returns the output at its end.
    float advanceBlock();
    /// `seconds` is the time that a fall from the full level would take.
    void startRelease(float seconds);

    bool hasPeaked() const { return stage_ > Stage::Attack; }
    bool isReleased() const { return stage_ == Stage::Release; }

  private:
    /// `Held` covers the hold, the decay and the sustain.
    enum class Stage { Delay, Attack, Held, Release };

    float computeOutput() const;

    Kind kind_;
    Stage stage_ = Stage::Delay;
    float level_ = 0;
    int elapsedBlockCount_ = 0;
    int delayBlockCount_;
    int attackBlockCount_;
    int holdBlockCount_;
    /// The decay and the release lower the level by `fallPerBlock_` until it reaches `floorLevel_`.
    float fallPerBlock_;
    float floorLevel_;
};

} // namespace starling
