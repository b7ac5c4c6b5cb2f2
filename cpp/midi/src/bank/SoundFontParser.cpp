#include "bank/SoundFontParser.h"

#include "bank/ZoneReader.h"

namespace starling {
namespace {

// Record sizes and field offsets, from SoundFont 2.04, section 7.
constexpr size_t kNameSize = 20;
constexpr size_t kPresetRecordSize = 38;
constexpr size_t kPresetZoneIndexOffset = 24;
constexpr size_t kInstrumentRecordSize = 22;
constexpr size_t kSampleRecordSize = 46;
constexpr size_t kZoneRecordSize = 4;
constexpr size_t kGeneratorRecordSize = 4;
constexpr size_t kModulatorRecordSize = 10;

constexpr uint16_t kCompressedSampleFlag = 0x0010;
constexpr uint16_t kRomSampleFlag = 0x8000;

/// Zones refer to instruments and samples by a 16-bit index, so further records are unreachable.
constexpr size_t kMaxTargetCount = 65'536;
/// Bounds the zones that one note-on searches.
constexpr size_t kMaxZonesPerPreset = 100'000;

void checkVersion(Bytes infoChunks) {
    const auto majorVersion = ByteReader(findRiffChunk(infoChunks, "ifil")).readLittleEndian<uint16_t>();
    if (majorVersion != 2) {
        throw Refusal(majorVersion == 3 ? RefusalReason::Compressed : RefusalReason::Invalid,
                      "The SoundFont has majorVersion " + std::to_string(majorVersion) + "; expected 2");
    }
}

Sample readSample(ByteReader record, size_t pointCount) {
    Sample sample{
        .start = record.readLittleEndian<uint32_t>(),
        .end = record.readLittleEndian<uint32_t>(),
        .loopStart = record.readLittleEndian<uint32_t>(),
        .loopEnd = record.readLittleEndian<uint32_t>(),
        .sampleRate = record.readLittleEndian<uint32_t>(),
        .rootKey = record.readByte(),
        .correctionCents = record.readLittleEndian<int8_t>(),
    };
    record.skipBytes(2); // The other sample of a stereo pair, which has a zone of its own.
    const auto type = record.readLittleEndian<uint16_t>();
    if ((type & kCompressedSampleFlag) != 0) {
        throw Refusal(RefusalReason::Compressed, "A sample has the compressed type " + std::to_string(type));
    }
    if (sample.rootKey > 127) {
        sample.rootKey = 60; // An unpitched sample.
    }
    const bool isInFile =
        (type & kRomSampleFlag) == 0 && sample.start < sample.end && sample.end <= pointCount;
    // One unusable sample is silent, and leaves the rest of the bank usable.
    return isInFile && sample.sampleRate > 0 ? sample : Sample{};
}

std::vector<Sample> readSamples(Bytes tables, size_t pointCount) {
    const RecordTable headers(tables, "shdr", kSampleRecordSize);
    std::vector<Sample> samples;
    for (size_t index = 0; index < std::min(headers.getRecordCount(), kMaxTargetCount); ++index) {
        samples.push_back(readSample(headers.openRecord(index, kNameSize), pointCount));
    }
    if (std::none_of(samples.begin(), samples.end(), [](const Sample& sample) { return sample.end > 0; })) {
        throw Refusal(RefusalReason::Invalid, "The SoundFont has no usable sample");
    }
    return samples;
}

std::vector<Instrument> readInstruments(Bytes tables, size_t sampleCount) {
    const RecordTable headers(tables, "inst", kInstrumentRecordSize);
    const ZoneReader reader{
        .zoneTable = {tables, "ibag", kZoneRecordSize},
        .generatorTable = {tables, "igen", kGeneratorRecordSize},
        .modulatorTable = {tables, "imod", kModulatorRecordSize},
        .defaultZone = createDefaultInstrumentZone(),
        .targetGenerator = Generator::SampleIndex,
        .targetCount = sampleCount,
    };
    std::vector<Instrument> instruments;
    for (size_t index = 0; index < std::min(headers.getRecordCount(), kMaxTargetCount); ++index) {
        instruments.push_back(reader.readZones(headers.readOwnedRange(index, kNameSize)));
    }
    return instruments;
}

void checkZoneCount(const Preset& preset, const std::vector<Instrument>& instruments) {
    size_t zoneCount = 0;
    for (const Zone& zone : preset) {
        zoneCount += instruments[zone.targetIndex].size();
    }
    if (zoneCount > kMaxZonesPerPreset) {
        throw Refusal(RefusalReason::Invalid,
                      "A preset exceeds " + std::to_string(kMaxZonesPerPreset) + " zones");
    }
}

void addPresets(SoundBank& bank, Bytes tables) {
    const RecordTable headers(tables, "phdr", kPresetRecordSize);
    const ZoneReader reader{
        .zoneTable = {tables, "pbag", kZoneRecordSize},
        .generatorTable = {tables, "pgen", kGeneratorRecordSize},
        .modulatorTable = {tables, "pmod", kModulatorRecordSize},
        .defaultZone = createDefaultPresetZone(),
        .targetGenerator = Generator::InstrumentIndex,
        .targetCount = bank.instruments.size(),
    };
    for (size_t index = 0; index < headers.getRecordCount(); ++index) {
        ByteReader record = headers.openRecord(index, kNameSize);
        const int program = record.readLittleEndian<uint16_t>();
        const int bankNumber = record.readLittleEndian<uint16_t>();
        Preset preset = reader.readZones(headers.readOwnedRange(index, kPresetZoneIndexOffset));
        checkZoneCount(preset, bank.instruments);
        if (!preset.empty()) {
            bank.presets.try_emplace({bankNumber, program}, std::move(preset));
        }
    }
}

} // namespace

SoundBank parseSoundFont(Bytes bytes) {
    const std::optional<Bytes> chunks = openRiffFile(bytes, "sfbk");
    if (!chunks) {
        throw Refusal(RefusalReason::NotSoundFont, "The file is not a RIFF file of type sfbk");
    }
    checkVersion(findRiffList(*chunks, "INFO"));

    SoundBank bank;
    const Bytes tables = findRiffList(*chunks, "pdta");
    bank.points = findRiffChunk(findRiffList(*chunks, "sdta"), "smpl");
    bank.samples = readSamples(tables, bank.points.size() / sizeof(int16_t));
    bank.instruments = readInstruments(tables, bank.samples.size());
    addPresets(bank, tables);
    if (bank.presets.empty()) {
        throw Refusal(RefusalReason::Invalid, "The SoundFont has no preset");
    }
    return bank;
}

} // namespace starling
