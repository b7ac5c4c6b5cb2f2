#pragma once

#include <functional>
#include <ostream>

#include "bank/SoundBank.h"
#include "song/SongLength.h"

namespace starling {

struct RenderOptions {
    /// Reverb, chorus, and the gain that drives the limiter.
    bool hasEffects = true;
    /// Called with the completed fraction, once for each percent.
    std::function<void(double)> reportProgress = [](double) {};
    /// Polled before each event and each block.
    std::function<bool()> isCancelled = [] { return false; };
};

/// Renders one song with one bank. The bytes of both must outlive it.
class Renderer {
  public:
    /// Throws `Refusal`, so that the caller creates no output for an unusable input.
    Renderer(Bytes midiBytes, Bytes bankBytes);

    /// Throws std::runtime_error if the render is cancelled or `output` fails.
    void writeWav(std::ostream& output, const RenderOptions& options = {}) const;

  private:
    MidiFile file_;
    SongLength length_;
    SoundBank bank_;
};

} // namespace starling
