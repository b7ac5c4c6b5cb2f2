#pragma once

#include <algorithm>
#include <cmath>

// SoundFont units are logarithmic: 1,200 cents double a frequency, 1,200 timecents double a duration, and
// 200 centibels of attenuation divide an amplitude by 10.

namespace starling {

/// The range of the volume envelope, and of the concave and convex curves.
constexpr float kFullAttenuationCentibels = 960;

inline float convertCentsToRatio(float cents) {
    return std::exp2(cents * (1.0f / 1200));
}

/// 0 cents is the frequency of MIDI key 0.
inline float convertCentsToHertz(float cents) {
    return 8.175799f * convertCentsToRatio(cents);
}

/// The result is between 1 ms and about 100 s.
inline float convertTimecentsToSeconds(float timecents) {
    return convertCentsToRatio(std::clamp(timecents, -12'000.0f, 8000.0f));
}

inline float convertAttenuationToGain(float centibels) {
    constexpr float kCentibelsPerHalving = 60.206f;
    return std::exp2(centibels * (-1 / kCentibelsPerHalving));
}

inline float convertGainToAttenuation(float gain) {
    return -200 * std::log10(gain);
}

inline float convertPermilleToFraction(float permille) {
    return std::clamp(permille / 1000, 0.0f, 1.0f);
}

/// Maps 0..1 to 0..1. As a share of the full attenuation, the result gives a gain of (1 - value) squared.
inline float applyConcaveCurve(float value) {
    return value >= 1 ? 1
                      : std::min(1.0f, 2 * convertGainToAttenuation(1 - value) / kFullAttenuationCentibels);
}

inline float applyConvexCurve(float value) {
    return 1 - applyConcaveCurve(1 - value);
}

} // namespace starling
