#include "bank/ZoneReader.h"

#include <optional>

namespace starling {
namespace {

constexpr size_t kGeneratorIndexOffset = 0;
constexpr size_t kModulatorIndexOffset = 2;
constexpr uint16_t kAbsoluteValueTransform = 2;

/// Returns the index of the zone's target, if it has one.
std::optional<size_t> applyGenerators(const ZoneReader& reader, size_t zoneIndex, Zone& zone) {
    const IndexRange range = reader.zoneTable.readOwnedRange(zoneIndex, kGeneratorIndexOffset);
    for (size_t index = range.begin; index < range.end; ++index) {
        ByteReader record = reader.generatorTable.openRecord(index);
        const auto generator = record.readLittleEndian<Generator>();
        if (generator == reader.targetGenerator) {
            return record.readLittleEndian<uint16_t>();
        }
        if (isKnownGenerator(generator)) {
            zone.generators[generator] = record.readLittleEndian<int16_t>();
        }
    }
    return std::nullopt;
}

void applyModulators(const ZoneReader& reader, size_t zoneIndex, Zone& zone) {
    const IndexRange range = reader.zoneTable.readOwnedRange(zoneIndex, kModulatorIndexOffset);
    for (size_t index = range.begin; index < range.end; ++index) {
        ByteReader record = reader.modulatorTable.openRecord(index);
        const Modulator modulator{
            .source = {record.readLittleEndian<uint16_t>()},
            .destination = record.readLittleEndian<Generator>(),
            .amount = record.readLittleEndian<int16_t>(),
            .amountSource = {record.readLittleEndian<uint16_t>()},
            .isAbsolute = record.readLittleEndian<uint16_t>() == kAbsoluteValueTransform,
        };
        if (isSupportedModulator(modulator)) {
            setModulator(zone.modulators, modulator);
        }
    }
}

} // namespace

std::vector<Zone> ZoneReader::readZones(IndexRange range) const {
    std::vector<Zone> zones;
    // A first zone without a target is the global zone: it sets the defaults of the others.
    Zone globalZone = defaultZone;
    for (size_t zoneIndex = range.begin; zoneIndex < range.end; ++zoneIndex) {
        Zone zone = globalZone;
        const std::optional<size_t> targetIndex = applyGenerators(*this, zoneIndex, zone);
        applyModulators(*this, zoneIndex, zone);
        if (targetIndex && *targetIndex >= targetCount) {
            throw Refusal(RefusalReason::Invalid,
                          "No instrument or sample has the targetIndex " + std::to_string(*targetIndex));
        }
        if (targetIndex) {
            zone.targetIndex = *targetIndex;
            zones.push_back(std::move(zone));
        } else if (zoneIndex == range.begin) {
            globalZone = std::move(zone);
        }
    }
    return zones;
}

} // namespace starling
