#include "song/SongText.h"

#include "song/EventStream.h"

namespace starling {
namespace {

constexpr size_t kMaxTitleByteCount = 500;
constexpr size_t kMaxLyricsByteCount = 100'000;
/// Some files mark no line ends, so a line of this length ends at the next space between syllables.
constexpr size_t kLineWrapByteCount = 60;

/// Joins timed syllables into lines.
class LineBuilder {
  public:
    const std::vector<LyricLine>& getLines() const { return lines_; }

    void addSyllable(double seconds, std::string_view syllable) {
        byteCount_ += syllable.size();
        if (byteCount_ > kMaxLyricsByteCount) {
            return;
        }
        if (syllable.starts_with('/') || syllable.starts_with('\\')) {
            isLineOpen_ = false;
            syllable.remove_prefix(1);
        } else if (isLineOpen_ && lines_.back().text.size() >= kLineWrapByteCount) {
            isLineOpen_ = !lines_.back().text.ends_with(' ') && !syllable.starts_with(' ');
        }
        for (const char character : syllable) {
            addCharacter(seconds, character);
        }
    }

  private:
    void addCharacter(double seconds, char character) {
        if (character == '\r' || character == '\n') {
            isLineOpen_ = false;
        } else if (isLineOpen_) {
            lines_.back().text += character;
        } else if (character != ' ') {
            lines_.push_back({seconds, std::string(1, character)});
            isLineOpen_ = true;
        }
    }

    std::vector<LyricLine> lines_;
    size_t byteCount_ = 0;
    bool isLineOpen_ = false;
};

std::string_view getEventText(const Event& event) {
    const std::string_view text = viewAsText(event.payload);
    return text.substr(0, text.find('\0'));
}

} // namespace

SongText readSongText(const MidiFile& file) {
    // A .kar file has its words in text events, after headers that start with "@". "@T" is the title.
    bool hasKaraokeHeader = false;
    std::string_view karaokeTitle;
    LineBuilder karaokeLines;
    LineBuilder lyricLines;
    std::string_view firstTrackName;
    bool hasNotesInFirstTrack = false;

    EventStream stream(file);
    while (const std::optional<Event> event = stream.readEvent()) {
        const std::string_view text = getEventText(*event);
        if (event->isMeta(meta::kText) && text.starts_with('@')) {
            hasKaraokeHeader = true;
            if (text.starts_with("@T") && karaokeTitle.empty()) {
                karaokeTitle = text.substr(2);
            }
        } else if (event->isMeta(meta::kText) && hasKaraokeHeader) {
            karaokeLines.addSyllable(event->seconds, text);
        } else if (event->isMeta(meta::kLyric)) {
            lyricLines.addSyllable(event->seconds, text);
        } else if (event->trackIndex == 0 && event->isMeta(meta::kTrackName) && firstTrackName.empty()) {
            firstTrackName = text;
        } else if (event->trackIndex == 0 && event->type == EventType::NoteOn) {
            hasNotesInFirstTrack = true;
        }
    }

    // Where the first track is one part among several, its name is an instrument and not the song.
    const bool isPartName = hasNotesInFirstTrack && file.tracks.size() > 1 && !file.isSequential;
    const std::string_view title = karaokeTitle.empty() && !isPartName ? firstTrackName : karaokeTitle;
    const LineBuilder& lines = karaokeLines.getLines().empty() ? lyricLines : karaokeLines;
    return {std::string(title.substr(0, kMaxTitleByteCount)), lines.getLines()};
}

} // namespace starling
