#pragma once

#include <array>
#include <bit>
#include <cstdint>
#include <cstring>

// 128-bit vectors, whose operators work on each of four lanes. GCC and Clang compile them to SSE2 or NEON.

namespace starling {

static_assert(std::endian::native == std::endian::little, "Sample points are read and written unconverted");

constexpr int kLaneCount = 4;

using Float4 = float __attribute__((vector_size(16)));
using Float4x4 = std::array<Float4, kLaneCount>;

inline void storeFloat4(float* values, Float4 vector) {
    std::memcpy(values, &vector, sizeof(vector));
}

/// Loads four 16-bit integers from an unaligned `address`, scaled to the range of 32-bit integers.
inline Float4 loadInt16x4(const void* address) {
    using Int16x8 = int16_t __attribute__((vector_size(16)));
    using Int32x4 = int32_t __attribute__((vector_size(16)));
    using Int64x2 = int64_t __attribute__((vector_size(16)));
    int64_t bits;
    std::memcpy(&bits, address, sizeof(bits));
    // Each value becomes the high half of a lane, which keeps its sign in a single instruction.
    const auto values = reinterpret_cast<Int16x8>(Int64x2{bits, 0});
    const Int16x8 pairs = __builtin_shufflevector(Int16x8{}, values, 0, 8, 1, 9, 2, 10, 3, 11);
    return __builtin_convertvector(reinterpret_cast<Int32x4>(pairs), Float4);
}

inline Float4x4 transposeRows(const Float4x4& rows) {
    const Float4 topLeft = __builtin_shufflevector(rows[0], rows[1], 0, 4, 1, 5);
    const Float4 topRight = __builtin_shufflevector(rows[0], rows[1], 2, 6, 3, 7);
    const Float4 bottomLeft = __builtin_shufflevector(rows[2], rows[3], 0, 4, 1, 5);
    const Float4 bottomRight = __builtin_shufflevector(rows[2], rows[3], 2, 6, 3, 7);
    return {
        __builtin_shufflevector(topLeft, bottomLeft, 0, 1, 4, 5),
        __builtin_shufflevector(topLeft, bottomLeft, 2, 3, 6, 7),
        __builtin_shufflevector(topRight, bottomRight, 0, 1, 4, 5),
        __builtin_shufflevector(topRight, bottomRight, 2, 3, 6, 7),
    };
}

/// Returns the sum of `rows[0]` in lane 0, that of `rows[1]` in lane 1, and so on.
inline Float4 sumEachRow(const Float4x4& rows) {
    const auto sumPairs = [](Float4 first, Float4 second) {
        return __builtin_shufflevector(first, second, 0, 2, 4, 6) +
               __builtin_shufflevector(first, second, 1, 3, 5, 7);
    };
    return sumPairs(sumPairs(rows[0], rows[1]), sumPairs(rows[2], rows[3]));
}

} // namespace starling
