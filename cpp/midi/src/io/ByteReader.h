#pragma once

#include <algorithm>
#include <cstdint>
#include <span>
#include <string_view>

namespace starling {

using Bytes = std::span<const uint8_t>;

inline std::string_view viewAsText(Bytes bytes) {
    return {reinterpret_cast<const char*>(bytes.data()), bytes.size()};
}

/// Reads `bytes` in order. A read past the end yields what is left, or zeros, and sets `hasOverrun`.
class ByteReader {
  public:
    explicit ByteReader(Bytes bytes) : remaining_(bytes) {}

    Bytes getRemaining() const { return remaining_; }
    bool hasOverrun() const { return hasOverrun_; }
    uint8_t peekByte() const { return remaining_.empty() ? 0 : remaining_.front(); }

    Bytes readBytes(size_t byteCount) {
        hasOverrun_ = hasOverrun_ || byteCount > remaining_.size();
        const Bytes bytes = remaining_.first(std::min(byteCount, remaining_.size()));
        remaining_ = remaining_.subspan(bytes.size());
        return bytes;
    }

    void skipBytes(size_t byteCount) { readBytes(byteCount); }
    std::string_view readText(size_t byteCount) { return viewAsText(readBytes(byteCount)); }

    uint8_t readByte() {
        const uint8_t byte = peekByte();
        skipBytes(1);
        return byte;
    }

    uint32_t readBigEndian(int byteCount) {
        uint32_t value = 0;
        for (int index = 0; index < byteCount; ++index) {
            value = (value << 8) | readByte();
        }
        return value;
    }

    template <typename Integer>
    Integer readLittleEndian() {
        uint32_t value = 0;
        for (size_t index = 0; index < sizeof(Integer); ++index) {
            value |= uint32_t{readByte()} << (8 * index);
        }
        return static_cast<Integer>(value);
    }

  private:
    Bytes remaining_;
    bool hasOverrun_ = false;
};

} // namespace starling
