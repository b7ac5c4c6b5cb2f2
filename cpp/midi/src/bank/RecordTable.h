#pragma once

#include <string>

#include "io/Refusal.h"
#include "io/Riff.h"

namespace starling {

struct IndexRange {
    size_t begin;
    size_t end;
};

/// A chunk of fixed-size records in a bank's "pdta" list. Its last record only terminates the table.
class RecordTable {
  public:
    RecordTable(Bytes chunks, std::string_view id, size_t recordSize)
        : id_(id), content_(findRiffChunk(chunks, id)), recordSize_(recordSize) {
        if (content_.size() % recordSize != 0) {
            throw createRefusal("ends inside a record");
        }
    }

    /// Excludes the terminal record.
    size_t getRecordCount() const { return content_.empty() ? 0 : content_.size() / recordSize_ - 1; }

    /// Returns a reader at `fieldOffset` of the record `index`.
    ByteReader openRecord(size_t index, size_t fieldOffset = 0) const {
        if (index >= content_.size() / recordSize_) {
            throw createRefusal("has no record at index " + std::to_string(index));
        }
        return ByteReader(content_.subspan(index * recordSize_, recordSize_).subspan(fieldOffset));
    }

    /// A record owns the rows of another table from its own field at `fieldOffset` up to the next record's.
    IndexRange readOwnedRange(size_t index, size_t fieldOffset) const {
        const IndexRange range{openRecord(index, fieldOffset).readLittleEndian<uint16_t>(),
                               openRecord(index + 1, fieldOffset).readLittleEndian<uint16_t>()};
        if (range.begin > range.end) {
            throw createRefusal("has a descending range at index " + std::to_string(index));
        }
        return range;
    }

  private:
    Refusal createRefusal(const std::string& problem) const {
        return {RefusalReason::Invalid, "The " + id_ + " chunk " + problem};
    }

    std::string id_;
    Bytes content_;
    size_t recordSize_;
};

} // namespace starling
