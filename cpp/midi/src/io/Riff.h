#pragma once

#include <optional>
#include <string_view>

#include "io/ByteReader.h"

// RIFF is the container of SoundFont and RMID files. A chunk is a four-letter id, a size and content. The
// content of a "RIFF" or "LIST" chunk is a four-letter type followed by more chunks.

namespace starling {

/// Returns the chunks inside `file`, if it is a RIFF file of `type`.
std::optional<Bytes> openRiffFile(Bytes file, std::string_view type);

/// Returns the content of the first chunk with `id`, or no bytes. Truncated content is returned as it is.
Bytes findRiffChunk(Bytes chunks, std::string_view id);

/// Returns the chunks inside the first list of `type`, or no bytes.
Bytes findRiffList(Bytes chunks, std::string_view type);

} // namespace starling
