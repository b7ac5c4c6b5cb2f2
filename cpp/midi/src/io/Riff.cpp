#include "io/Riff.h"

namespace starling {
namespace {

/// Returns what follows `prefix` in the first chunk that has `id` and whose content starts with `prefix`.
Bytes findChunkWithPrefix(Bytes chunks, std::string_view id, std::string_view prefix) {
    ByteReader reader(chunks);
    while (!reader.getRemaining().empty()) {
        const std::string_view chunkId = reader.readText(4);
        const Bytes content = reader.readBytes(reader.readLittleEndian<uint32_t>());
        if (chunkId == id && viewAsText(content).starts_with(prefix)) {
            return content.subspan(prefix.size());
        }
        // A zero byte pads a chunk of odd size, but some writers omit it.
        if (content.size() % 2 == 1 && reader.peekByte() == 0) {
            reader.skipBytes(1);
        }
    }
    return {};
}

} // namespace

std::optional<Bytes> openRiffFile(Bytes file, std::string_view type) {
    ByteReader reader(file);
    const std::string_view id = reader.readText(4);
    reader.skipBytes(4); // The declared size, which the file's own size supersedes.
    if (id != "RIFF" || reader.readText(4) != type) {
        return std::nullopt;
    }
    return reader.getRemaining();
}

Bytes findRiffChunk(Bytes chunks, std::string_view id) {
    return findChunkWithPrefix(chunks, id, "");
}

Bytes findRiffList(Bytes chunks, std::string_view type) {
    return findChunkWithPrefix(chunks, "LIST", type);
}

} // namespace starling
