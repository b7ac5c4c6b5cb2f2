#pragma once

#include <string>

#include "io/ByteReader.h"

namespace starling {

/// A read-only memory map, so that a large bank costs only the pages that a song touches.
class MappedFile {
  public:
    /// Throws std::system_error if `path` cannot be read.
    explicit MappedFile(const std::string& path);
    ~MappedFile();
    MappedFile(const MappedFile&) = delete;
    MappedFile& operator=(const MappedFile&) = delete;

    Bytes getBytes() const { return {static_cast<const uint8_t*>(address_), byteCount_}; }

  private:
    void* address_ = nullptr;
    size_t byteCount_;
};

} // namespace starling
