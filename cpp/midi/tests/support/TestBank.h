#pragma once

#include <cmath>
#include <numbers>
#include <string>
#include <utility>

#include "Buffer.h"
#include "audio/AudioBlock.h"
#include "bank/Modulator.h"

namespace starling {

/// The one sample of a test bank is 0.1 s of a sine wave at half of full scale, all of which loops.
constexpr int kSinePointCount = 4400;
constexpr int kSinePeriod = 100;
constexpr double kSineHertz = 441;
constexpr uint8_t kSineKey = 69;

using TestGenerators = std::vector<std::pair<Generator, int>>;

struct TestZone {
    TestGenerators generators;
    std::vector<Modulator> modulators{};
};

inline TestZone createSineZone(TestGenerators generators = {}, std::vector<Modulator> modulators = {}) {
    generators.insert(generators.begin(), {Generator::LoopMode, 1});
    generators.emplace_back(Generator::SampleIndex, 0);
    return {generators, modulators};
}

inline TestZone createPresetZone(TestGenerators generators = {}, std::vector<Modulator> modulators = {}) {
    generators.emplace_back(Generator::InstrumentIndex, 0);
    return {generators, modulators};
}

struct TestPreset {
    int bankNumber = 0;
    int program = 0;
    std::vector<TestZone> zones{createPresetZone()};
};

/// A SoundFont with one instrument and one sample.
struct TestBank {
    std::vector<TestZone> instrumentZones{createSineZone()};
    std::vector<TestPreset> presets{TestPreset{}};
    int majorVersion = 2;
    int sampleType = 1;
    int pointCount = kSinePointCount;
    int sampleEnd = pointCount;
    bool has24BitChunk = false;
};

/// Returns the zone, modulator and generator chunks, whose ids start with `prefix`.
inline Buffer encodeZones(const std::string& prefix, const std::vector<TestZone>& zones) {
    std::vector<Buffer> indexes{Buffer(4)};
    std::vector<Buffer> generators;
    std::vector<Buffer> modulators;
    for (const TestZone& zone : zones) {
        for (const auto& [generator, amount] : zone.generators) {
            generators.push_back(encodeLittleEndian<2>(generator, amount));
        }
        for (const auto& [source, destination, amount, amountSource, isAbsolute] : zone.modulators) {
            modulators.push_back(encodeLittleEndian<2>(source.bits, destination, amount, amountSource.bits,
                                                       isAbsolute ? 2 : 0));
        }
        indexes.push_back(encodeLittleEndian<2>(generators.size(), modulators.size()));
    }
    return joinBuffers({encodeRiffChunk(prefix + "bag", indexes),
                        encodeRiffChunk(prefix + "mod", {joinBuffers(modulators), Buffer(10)}),
                        encodeRiffChunk(prefix + "gen", {joinBuffers(generators), Buffer(4)})});
}

inline Buffer encodePresets(const std::vector<TestPreset>& presets) {
    std::vector<Buffer> headers;
    std::vector<TestZone> zones;
    const auto addHeader = [&](int program, int bankNumber) {
        headers.push_back(
            joinBuffers({Buffer(20), encodeLittleEndian<2>(program, bankNumber, zones.size()), Buffer(12)}));
    };
    for (const TestPreset& preset : presets) {
        addHeader(preset.program, preset.bankNumber);
        zones.insert(zones.end(), preset.zones.begin(), preset.zones.end());
    }
    addHeader(0, 0);
    return joinBuffers({encodeRiffChunk("phdr", headers), encodeZones("p", zones)});
}

inline Buffer encodeSampleList(const TestBank& bank) {
    std::vector<Buffer> points;
    for (int index = 0; index < kSinePeriod; ++index) {
        points.push_back(encodeLittleEndian<2>(
            std::lround(16'384 * std::sin(2 * std::numbers::pi * index / kSinePeriod))));
    }
    const std::vector<Buffer> periods(bank.pointCount / kSinePeriod, joinBuffers(points));
    const Buffer lowBytes =
        bank.has24BitChunk ? encodeRiffChunk("sm24", {Buffer(bank.pointCount, 0xFF)}) : Buffer();
    return encodeRiffChunk("LIST", {encodeText("sdta"), encodeRiffChunk("smpl", periods), lowBytes});
}

inline Buffer encodeBank(const TestBank& bank = {}) {
    const Buffer name(20);
    const Buffer version = encodeRiffChunk("ifil", {encodeLittleEndian<2>(bank.majorVersion, 4)});
    const Buffer instruments =
        encodeRiffChunk("inst", {name, Buffer(2), name, encodeLittleEndian<2>(bank.instrumentZones.size())});
    const Buffer sampleFields =
        joinBuffers({encodeLittleEndian<4>(0, bank.sampleEnd, 0, bank.pointCount, kSampleRate),
                     encodeLittleEndian<2>(kSineKey, 0, bank.sampleType)});
    const Buffer tables =
        joinBuffers({encodePresets(bank.presets), instruments, encodeZones("i", bank.instrumentZones),
                     encodeRiffChunk("shdr", {name, sampleFields, Buffer(46)})});
    return encodeRiffChunk("RIFF",
                           {encodeText("sfbk"), encodeRiffChunk("LIST", {encodeText("INFO"), version}),
                            encodeSampleList(bank), encodeRiffChunk("LIST", {encodeText("pdta"), tables})});
}

} // namespace starling
