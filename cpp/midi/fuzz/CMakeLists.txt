# Tracing comparisons would make the audio loops too slow, so only coverage is traced.
target_compile_options(starling_midi PRIVATE -fsanitize=fuzzer-no-link -fno-sanitize-coverage=trace-cmp)

add_executable(fuzz-midi fuzzMidi.cpp)
add_executable(fuzz-bank fuzzBank.cpp)
foreach(fuzzer fuzz-midi fuzz-bank)
    target_link_libraries(${fuzzer} PRIVATE starling_midi)
    target_link_options(${fuzzer} PRIVATE -fsanitize=fuzzer)
endforeach()
