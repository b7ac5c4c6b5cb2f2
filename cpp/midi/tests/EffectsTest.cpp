#include <numbers>
#include <utility>

#include "effects/OutputStage.h"
#include "support/Signal.h"
#include "support/Test.h"

namespace starling {
namespace {

/// Yields consecutive parts of the impulse response of `Effect`.
template <typename Effect>
class ImpulseResponse {
  public:
    StereoSignal readSeconds(double seconds) {
        return recordSignal(seconds, [this] {
            StereoBlock output;
            effect_.processBlock(std::exchange(input_, {}), output);
            return output;
        });
    }

  private:
    Effect effect_;
    Block input_{1};
};

double computeCorrelation(const StereoSignal& signal) {
    double product = 0;
    for (size_t index = 0; index < signal.left.size(); ++index) {
        product += signal.left[index] * signal.right[index];
    }
    const double rmsProduct =
        std::pow(10, (measureDecibels(signal.left) + measureDecibels(signal.right)) / 20);
    return product / static_cast<double>(signal.left.size()) / rmsProduct;
}

Signal limitConstantSignal(Limiter& limiter, float value, double seconds) {
    StereoBlock input;
    input.left.fill(value);
    return recordSignal(seconds, [&] { return limiter.processBlock(input); }).left;
}

TEST("the reverb decays at its stated rate") {
    ImpulseResponse<Reverb> response;
    response.readSeconds(1);
    const double earlierDecibels = measureDecibels(response.readSeconds(kReverbDecaySeconds / 3).left);
    const double laterDecibels = measureDecibels(response.readSeconds(kReverbDecaySeconds / 3).left);
    EXPECT_NEAR(earlierDecibels - laterDecibels, 20, 2);
}

TEST("the reverb tail is dense, without single echoes") {
    ImpulseResponse<Reverb> response;
    response.readSeconds(0.3);
    const Signal tail = response.readSeconds(0.1).left;
    EXPECT(20 * std::log10(std::abs(tail[findPeakIndex(tail)])) - measureDecibels(tail) < 14);
}

TEST("the two sides of the reverb are uncorrelated") {
    EXPECT_NEAR(computeCorrelation(ImpulseResponse<Reverb>().readSeconds(1)), 0, 0.1);
}

TEST("the chorus delays each side differently") {
    const StereoSignal response = ImpulseResponse<Chorus>().readSeconds(0.1);
    EXPECT_NEAR(static_cast<double>(findPeakIndex(response.left)) / kSampleRate, 0.010, 0.0005);
    EXPECT_NEAR(static_cast<double>(findPeakIndex(response.right)) / kSampleRate, 0.016, 0.0005);
}

TEST("the chorus detunes by a few cents, down and then up") {
    Block onePeriod;
    for (int frame = 0; frame < kBlockFrameCount; ++frame) {
        onePeriod[frame] = static_cast<float>(std::sin(2 * std::numbers::pi * frame / kBlockFrameCount));
    }
    Chorus chorus;
    const auto measureCents = [&](double seconds) {
        const StereoSignal signal = recordSignal(seconds, [&] {
            StereoBlock output;
            chorus.processBlock(onePeriod, output);
            return output;
        });
        return 1200 * std::log2(measureHertz(signal.left) * kBlockSeconds);
    };
    EXPECT_NEAR(measureCents(1.5), -7, 1);
    EXPECT_NEAR(measureCents(1.5), 7, 1);
}

TEST("the limiter leaves quiet audio unchanged") {
    Limiter limiter;
    EXPECT(limitConstantSignal(limiter, 0.5f, 0.1).back() == 0.5f);
}

TEST("the limiter holds a sudden peak at the ceiling") {
    Limiter limiter;
    limitConstantSignal(limiter, 0.5f, 0.1);
    const Signal signal = limitConstantSignal(limiter, -8, 0.1);
    EXPECT_NEAR(signal[findPeakIndex(signal)], -kLimiterCeiling, 1e-5);
}

TEST("the limiter recovers after a peak") {
    Limiter limiter;
    limitConstantSignal(limiter, 8, 0.1);
    EXPECT_NEAR(limitConstantSignal(limiter, 0.5f, 2).back(), 0.5, 0.001);
}

} // namespace
} // namespace starling
