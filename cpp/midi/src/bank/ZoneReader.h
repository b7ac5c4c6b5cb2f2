#pragma once

#include <vector>

#include "bank/RecordTable.h"
#include "bank/Zone.h"

namespace starling {

/// Reads the zones of presets or of instruments, which are stored alike.
struct ZoneReader {
    RecordTable zoneTable;
    RecordTable generatorTable;
    RecordTable modulatorTable;
    Zone defaultZone;
    /// The generator that ends a zone and names its instrument or sample.
    Generator targetGenerator;
    size_t targetCount;

    /// Returns the zones in `range` of `zoneTable`, with the defaults and the global zone applied.
    std::vector<Zone> readZones(IndexRange range) const;
};

} // namespace starling
