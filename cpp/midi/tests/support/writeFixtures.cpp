#include <fstream>
#include <iostream>

#include "Fixtures.h"

int main(int argumentCount, char** arguments) {
    using namespace starling;
    if (argumentCount != 2) {
        std::cerr << "Usage: write-midi-fixtures <output directory>\n";
        return 2;
    }
    const auto writeFile = [&](const std::string& name, const Buffer& bytes) {
        std::ofstream file(std::string(arguments[1]) + "/" + name, std::ios::binary);
        file.exceptions(std::ios::failbit | std::ios::badbit);
        file << viewAsText(bytes);
    };
    writeFile("karaoke.kar", createKaraokeFixture());
    writeFile("scale.rmi", createRmidFixture());
    writeFile("sine.sf2", encodeBank(createBankFixture()));
    writeFile("compressed.sf3", encodeBank({.majorVersion = 3, .sampleType = 0x11}));
}
