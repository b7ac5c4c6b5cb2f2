#pragma once

#include <stdexcept>
#include <string>

namespace starling {

enum class RefusalReason { NotMidi, NotSoundFont, Invalid, Compressed, NoNotes, TooLarge, TooLong };

/// Thrown for a file whose content cannot be used. Failures to read or write are other exceptions.
class Refusal : public std::runtime_error {
  public:
    Refusal(RefusalReason reason, const std::string& message)
        : std::runtime_error(message), reason_(reason) {}

    RefusalReason getReason() const { return reason_; }

  private:
    RefusalReason reason_;
};

} // namespace starling
