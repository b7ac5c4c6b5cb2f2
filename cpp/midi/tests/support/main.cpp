#include <iostream>

#include "Test.h"

int main(int argumentCount, char** arguments) {
    if (argumentCount != 2 || !starling::getTests().contains(arguments[1])) {
        std::cerr << "Usage: midi-tests <title of a test>\n";
        return 2;
    }
    try {
        starling::getTests().at(arguments[1])();
        return 0;
    } catch (const std::exception& error) {
        std::cerr << error.what() << '\n';
        return 1;
    }
}
