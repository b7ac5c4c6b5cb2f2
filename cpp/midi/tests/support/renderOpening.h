#pragma once

#include <sstream>

#include "Renderer.h"
#include "io/Refusal.h"

namespace starling {

/// Renders the first 120 events and blocks of any input. Returns false if the input is refused.
inline bool renderOpening(Bytes midiBytes, Bytes bankBytes) {
    int remainingStepCount = 120;
    try {
        std::ostringstream output;
        Renderer(midiBytes, bankBytes).writeWav(output, {.isCancelled = [&] {
                                                    return --remainingStepCount == 0;
                                                }});
    } catch (const Refusal&) {
        return false;
    } catch (const std::runtime_error&) {
        if (remainingStepCount > 0) {
            throw;
        }
    }
    return true;
}

} // namespace starling
