#pragma once

#include <string>

#include "io/ByteReader.h"

// The JSON that both the TurboModule and the command hand to TypeScript. A refused file is reported as
// {"refusal": reason}. Text is an array of the file's bytes, which the app decodes.

namespace starling {

/// Returns {"title", "durationMs", "lyrics": [{"timeMs", "text"}]}.
std::string createMidiReport(Bytes midiBytes);

/// Returns {"presetCount"}.
std::string createBankReport(Bytes bankBytes);

} // namespace starling
