#pragma once

#include "bank/SoundBank.h"

namespace starling {

/// Parses a SoundFont 2 file without reading its sample points. `bytes` must outlive the result.
/// Throws `Refusal`.
SoundBank parseSoundFont(Bytes bytes);

} // namespace starling
