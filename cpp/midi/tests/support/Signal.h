#pragma once

#include <algorithm>
#include <cmath>
#include <vector>

#include "audio/AudioBlock.h"

namespace starling {

using Signal = std::vector<float>;

struct StereoSignal {
    Signal left;
    Signal right;
};

/// Joins the results of `computeBlock` until they last `seconds`.
template <typename ComputeBlock>
StereoSignal recordSignal(double seconds, ComputeBlock computeBlock) {
    StereoSignal signal;
    while (static_cast<double>(signal.left.size()) < seconds * kSampleRate) {
        const StereoBlock block = computeBlock();
        signal.left.insert(signal.left.end(), block.left.begin(), block.left.end());
        signal.right.insert(signal.right.end(), block.right.begin(), block.right.end());
    }
    return signal;
}

constexpr double kSilentDecibels = -200;

/// Returns the RMS level relative to full scale.
inline double measureDecibels(const Signal& signal) {
    double energy = 0;
    for (const double value : signal) {
        energy += value * value;
    }
    return energy > 0 ? 10 * std::log10(energy / static_cast<double>(signal.size())) : kSilentDecibels;
}

inline size_t findPeakIndex(const Signal& signal) {
    const auto isQuieter = [](float first, float second) { return std::abs(first) < std::abs(second); };
    return std::max_element(signal.begin(), signal.end(), isQuieter) - signal.begin();
}

/// Returns the mean frequency between the first and the last rising zero crossing.
inline double measureHertz(const Signal& signal) {
    std::vector<double> crossings;
    for (size_t index = 1; index < signal.size(); ++index) {
        if (signal[index - 1] < 0 && signal[index] >= 0) {
            crossings.push_back(static_cast<double>(index) -
                                signal[index] / (signal[index] - signal[index - 1]));
        }
    }
    const double periodCount = static_cast<double>(crossings.size()) - 1;
    return periodCount > 0 ? kSampleRate * periodCount / (crossings.back() - crossings.front()) : 0;
}

} // namespace starling
