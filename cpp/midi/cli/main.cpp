#include <filesystem>
#include <fstream>
#include <iostream>
#include <optional>
#include <string>
#include <vector>

#include "Renderer.h"
#include "Reports.h"
#include "io/MappedFile.h"

namespace {

using namespace starling;

constexpr int kFailureExitCode = 1;
constexpr int kUsageExitCode = 2;
constexpr const char* kUsage = R"(Usage:
  render-midi --bank <bank.sf2> --output <output.wav> [--no-effects] <input.mid>
  render-midi --inspect-midi <input.mid>
  render-midi --inspect-bank <bank.sf2>

An output of "-" is the standard output. The two inspections print JSON.
)";

struct RenderArguments {
    std::string midiPath;
    std::string bankPath;
    std::string outputPath;
    bool hasEffects = true;
};

std::optional<RenderArguments> parseRenderArguments(const std::vector<std::string>& arguments) {
    RenderArguments parsed;
    for (size_t index = 0; index < arguments.size(); ++index) {
        const std::string& argument = arguments[index];
        const bool hasValue = index + 1 < arguments.size();
        if (argument == "--bank" && hasValue) {
            parsed.bankPath = arguments[++index];
        } else if (argument == "--output" && hasValue) {
            parsed.outputPath = arguments[++index];
        } else if (argument == "--no-effects") {
            parsed.hasEffects = false;
        } else if (!argument.starts_with("--") && parsed.midiPath.empty()) {
            parsed.midiPath = argument;
        } else {
            return std::nullopt;
        }
    }
    if (parsed.midiPath.empty() || parsed.bankPath.empty() || parsed.outputPath.empty()) {
        return std::nullopt;
    }
    return parsed;
}

std::ofstream createOutputFile(const RenderArguments& arguments) {
    const std::string& path = arguments.outputPath;
    for (const std::string& inputPath : {arguments.midiPath, arguments.bankPath}) {
        if (std::filesystem::exists(path) && std::filesystem::equivalent(path, inputPath)) {
            throw std::runtime_error("--output " + path + " is also an input");
        }
    }
    std::ofstream file(path, std::ios::binary);
    if (!file) {
        throw std::runtime_error("Cannot create --output " + path);
    }
    return file;
}

void renderFile(const RenderArguments& arguments) {
    const MappedFile midiFile(arguments.midiPath);
    const MappedFile bankFile(arguments.bankPath);
    const Renderer renderer(midiFile.getBytes(), bankFile.getBytes());
    const RenderOptions options{.hasEffects = arguments.hasEffects};
    if (arguments.outputPath == "-") {
        renderer.writeWav(std::cout, options);
    } else {
        std::ofstream output = createOutputFile(arguments);
        renderer.writeWav(output, options);
    }
}

int runCommand(const std::vector<std::string>& arguments) {
    if (arguments.size() == 1 && arguments[0] == "--help") {
        std::cout << kUsage;
    } else if (arguments.size() == 2 && arguments[0] == "--inspect-midi") {
        std::cout << createMidiReport(MappedFile(arguments[1]).getBytes()) << '\n';
    } else if (arguments.size() == 2 && arguments[0] == "--inspect-bank") {
        std::cout << createBankReport(MappedFile(arguments[1]).getBytes()) << '\n';
    } else if (const std::optional<RenderArguments> renderArguments = parseRenderArguments(arguments)) {
        renderFile(*renderArguments);
    } else {
        std::cerr << kUsage;
        return kUsageExitCode;
    }
    return 0;
}

} // namespace

int main(int argumentCount, char** arguments) {
    try {
        return runCommand({arguments + 1, arguments + argumentCount});
    } catch (const std::exception& error) {
        std::cerr << "render-midi: " << error.what() << '\n';
        return kFailureExitCode;
    }
}
