#include "io/MappedFile.h"

#include <fcntl.h>
#include <sys/mman.h>
#include <unistd.h>

#include <cerrno>
#include <filesystem>
#include <system_error>

namespace starling {

MappedFile::MappedFile(const std::string& path) : byteCount_(std::filesystem::file_size(path)) {
    if (byteCount_ == 0) {
        return; // mmap rejects a length of 0.
    }
    const int descriptor = open(path.c_str(), O_RDONLY | O_CLOEXEC);
    if (descriptor < 0) {
        throw std::system_error(errno, std::generic_category(), "Cannot open path " + path);
    }
    address_ = mmap(nullptr, byteCount_, PROT_READ, MAP_PRIVATE, descriptor, 0);
    const int errorNumber = errno;
    close(descriptor);
    if (address_ == MAP_FAILED) {
        throw std::system_error(errorNumber, std::generic_category(), "Cannot map path " + path);
    }
}

MappedFile::~MappedFile() {
    if (address_ != nullptr) {
        munmap(address_, byteCount_);
    }
}

} // namespace starling
