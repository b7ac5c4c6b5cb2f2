cmake_minimum_required(VERSION 3.21)

# React Native loads the library by this name.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

set(MIDI_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../cpp/midi)
add_subdirectory(${MIDI_DIRECTORY} starling_midi)
target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${MIDI_DIRECTORY}/module/NativeMidiRenderer.cpp)
target_include_directories(${CMAKE_PROJECT_NAME} PRIVATE ${MIDI_DIRECTORY}/module)
target_link_libraries(${CMAKE_PROJECT_NAME} starling_midi)
