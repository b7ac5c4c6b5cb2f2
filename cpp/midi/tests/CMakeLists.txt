file(GLOB test_sources CONFIGURE_DEPENDS *Test.cpp)
add_executable(midi-tests support/main.cpp ${test_sources})
target_link_libraries(midi-tests PRIVATE starling_midi)
set_target_properties(midi-tests PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 6)

# Each TEST("title") becomes one CTest test.
set_property(DIRECTORY APPEND PROPERTY CMAKE_CONFIGURE_DEPENDS ${test_sources})
foreach(source ${test_sources})
    file(STRINGS ${source} declarations REGEX "^TEST\\(")
    foreach(declaration ${declarations})
        string(REGEX REPLACE "^TEST\\(\"(.*)\"\\).*" "\\1" title "${declaration}")
        add_test(NAME "${title}" COMMAND midi-tests "${title}")
    endforeach()
endforeach()

add_executable(write-midi-fixtures EXCLUDE_FROM_ALL support/writeFixtures.cpp)
target_link_libraries(write-midi-fixtures PRIVATE starling_midi)
