#pragma once

#include <cmath>
#include <map>
#include <optional>
#include <stdexcept>
#include <string>

#include "io/Refusal.h"

// The tests need only a compiler, so these few macros take the place of a test framework.

namespace starling {

using TestFunction = void (*)();

inline std::map<std::string, TestFunction>& getTests() {
    static std::map<std::string, TestFunction> tests;
    return tests;
}

inline bool registerTest(const std::string& title, TestFunction function) {
    if (!getTests().emplace(title, function).second) {
        throw std::logic_error("Two tests have the title " + title);
    }
    return true;
}

inline void expectTrue(bool condition, const std::string& description, const char* file, int line) {
    if (!condition) {
        throw std::logic_error(std::string(file) + ":" + std::to_string(line) + ": expected " + description);
    }
}

inline void expectNear(double actual, double expected, double tolerance, const char* file, int line) {
    expectTrue(std::abs(actual - expected) <= tolerance,
               std::to_string(expected) + ", but got " + std::to_string(actual), file, line);
}

/// Returns the exception of type `Error` that `action` throws, if it throws one.
template <typename Error, typename Action>
std::optional<Error> catchError(Action action) {
    try {
        action();
    } catch (const Error& error) {
        return error;
    }
    return std::nullopt;
}

template <typename Action>
std::optional<RefusalReason> catchRefusalReason(Action action) {
    const std::optional<Refusal> refusal = catchError<Refusal>(action);
    return refusal ? std::optional(refusal->getReason()) : std::nullopt;
}

} // namespace starling

#define JOIN_TOKENS(first, second) first##second
#define DEFINE_TEST(title, id)                                                                       \
    static void JOIN_TOKENS(runTest, id)();                                                          \
    static const bool JOIN_TOKENS(isRegistered, id) = registerTest(title, JOIN_TOKENS(runTest, id)); \
    static void JOIN_TOKENS(runTest, id)()

/// CMake finds tests by this macro at the start of a line.
#define TEST(title) DEFINE_TEST(title, __COUNTER__)
#define EXPECT(...) expectTrue((__VA_ARGS__), #__VA_ARGS__, __FILE__, __LINE__)
#define EXPECT_NEAR(...) expectNear(__VA_ARGS__, __FILE__, __LINE__)
#define EXPECT_REFUSAL(reason, ...) EXPECT(catchRefusalReason([&] { __VA_ARGS__; }) == RefusalReason::reason)
