cmake_minimum_required(VERSION 3.21)
project(starling_midi LANGUAGES CXX)

option(STARLING_MIDI_TESTS "Build the tests" OFF)
option(STARLING_MIDI_FUZZERS "Build the fuzzers; needs Clang" OFF)
option(STARLING_MIDI_SANITIZERS "Use AddressSanitizer and UndefinedBehaviorSanitizer where available" OFF)

file(GLOB_RECURSE sources CONFIGURE_DEPENDS src/*.cpp)
add_library(starling_midi STATIC ${sources})
target_include_directories(starling_midi PUBLIC src)
target_compile_features(starling_midi PUBLIC cxx_std_20)
# One translation unit compiles faster, and lets the compiler inline across files.
set_target_properties(starling_midi PROPERTIES
    POSITION_INDEPENDENT_CODE ON UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0 CXX_VISIBILITY_PRESET hidden)
target_compile_options(starling_midi PRIVATE -Wall -Wextra)

if(STARLING_MIDI_SANITIZERS)
    include(cmake/Sanitizers.cmake)
else()
    # Also in a debug build of the app, where an unoptimized render would take too long to use.
    target_compile_options(starling_midi PRIVATE -O3 -fno-math-errno -fno-trapping-math)
endif()

if(PROJECT_IS_TOP_LEVEL)
    add_executable(render-midi cli/main.cpp)
    target_link_libraries(render-midi PRIVATE starling_midi)
endif()

if(STARLING_MIDI_TESTS)
    enable_testing()
    add_subdirectory(tests)
endif()

if(STARLING_MIDI_FUZZERS)
    add_subdirectory(fuzz)
endif()
