#pragma once

#include <array>

#include "song/Event.h"

namespace starling {

/// The convention for bank numbers, which a song chooses with a reset message.
enum class MidiStandard { GeneralMidi, RolandGs, YamahaXg };

/// The settings of one MIDI channel: its program, controllers and tuning.
class Channel {
  public:
    static constexpr int kPitchBendCenter = 8192;

    explicit Channel(MidiStandard standard = MidiStandard::GeneralMidi, bool isDrumPart = false);

    /// Applies any channel event other than a note.
    void handleEvent(const Event& event);
    /// Unlike a bank select, this does not wait for a program change.
    void setDrumPart(bool isDrumPart);

    /// The SoundFont bank number, as of the last program change.
    int getBankNumber() const { return bankNumber_; }
    int getProgram() const { return program_; }
    uint8_t getController(uint8_t number) const { return controllers_[number]; }
    uint8_t getKeyPressure(int key) const { return keyPressures_[key]; }
    uint8_t getPressure() const { return pressure_; }
    int getPitchBend() const { return pitchBend_; }
    float getPitchBendRangeSemitones() const;
    float getTuningCents() const;

  private:
    /// The values are registered parameter numbers (RPN).
    enum RegisteredParameter { kPitchBendRange, kFineTuning, kCoarseTuning, kRegisteredParameterCount };

    struct ParameterValue {
        uint8_t msb;
        uint8_t lsb;
    };

    void setController(uint8_t number, uint8_t value);
    void enterParameterData(uint8_t number, uint8_t value);
    void resetControllers();
    int resolveBankNumber() const;

    MidiStandard standard_;
    bool isDrumPart_;
    int bankNumber_ = 0;
    int program_ = 0;
    std::array<uint8_t, 128> controllers_{};
    std::array<uint8_t, kKeyCount> keyPressures_{};
    uint8_t pressure_ = 0;
    int pitchBend_ = kPitchBendCenter;
    bool isRpnSelected_ = false;
    std::array<ParameterValue, kRegisteredParameterCount> parameters_{{{2, 0}, {64, 0}, {64, 0}}};
};

/// Converts the 14-bit fine tuning of a parameter or a system exclusive message to -100..100 cents.
float convertFineTuningToCents(uint8_t msb, uint8_t lsb);
float convertCoarseTuningToCents(uint8_t msb);

} // namespace starling
