#pragma once

#include <algorithm>
#include <cstdint>
#include <string_view>
#include <vector>

namespace starling {

using Buffer = std::vector<uint8_t>;

inline Buffer joinBuffers(const std::vector<Buffer>& parts) {
    Buffer joined;
    for (const Buffer& part : parts) {
        joined.insert(joined.end(), part.begin(), part.end());
    }
    return joined;
}

inline Buffer encodeText(std::string_view text) {
    return {text.begin(), text.end()};
}

/// Encodes each of `values` in `kByteCount` bytes.
template <int kByteCount, typename... Values>
Buffer encodeLittleEndian(Values... values) {
    Buffer bytes;
    for (const uint32_t value : {static_cast<uint32_t>(values)...}) {
        for (int index = 0; index < kByteCount; ++index) {
            bytes.push_back(static_cast<uint8_t>(value >> (8 * index)));
        }
    }
    return bytes;
}

template <int kByteCount>
Buffer encodeBigEndian(size_t value) {
    const Buffer bytes = encodeLittleEndian<kByteCount>(value);
    return {bytes.rbegin(), bytes.rend()};
}

inline Buffer encodeRiffChunk(std::string_view id, const std::vector<Buffer>& parts) {
    const Buffer content = joinBuffers(parts);
    return joinBuffers(
        {encodeText(id), encodeLittleEndian<4>(content.size()), content, Buffer(content.size() % 2)});
}

} // namespace starling
