#pragma once

#include <StarlingSpecsJSI.h>

#include <atomic>
#include <functional>
#include <future>
#include <list>
#include <memory>
#include <string>

namespace facebook::react {

using RenderProgress = NativeMidiRendererRenderProgress<std::string, double>;

template <>
struct Bridging<RenderProgress> : NativeMidiRendererRenderProgressBridging<RenderProgress> {};

/// Implements src/specs/NativeMidiRenderer.ts for both platforms. Its methods are called on the JavaScript
/// thread, and each starts a thread for its work.
class NativeMidiRenderer : public NativeMidiRendererCxxSpec<NativeMidiRenderer> {
  public:
    explicit NativeMidiRenderer(std::shared_ptr<CallInvoker> jsInvoker);
    /// Cancels the running jobs and waits for them.
    ~NativeMidiRenderer() override;

    AsyncPromise<std::string> inspectMidiFile(jsi::Runtime& runtime, std::string path);
    AsyncPromise<std::string> inspectSoundBank(jsi::Runtime& runtime, std::string path);
    AsyncPromise<> renderMidiFile(jsi::Runtime& runtime, std::string renderId, std::string midiPath,
                                  std::string bankPath, std::string outputPath);
    void cancelRender(jsi::Runtime& runtime, std::string renderId);

  private:
    struct Job {
        /// Empty for an inspection.
        std::string renderId;
        std::atomic<bool> isCancelled{false};
        /// Its destructor joins the thread, so it must be the last member.
        std::future<void> completion;
    };

    /// Runs `work` on a new thread, and rejects `promise` if it throws.
    template <typename Promise, typename Work>
    Job& startJob(Promise promise, Work work);

    /// Only the JavaScript thread changes this list.
    std::list<Job> jobs_;
};

} // namespace facebook::react
