#include "NativeMidiRenderer.h"

#include <chrono>
#include <filesystem>
#include <fstream>

#include "Renderer.h"
#include "Reports.h"
#include "io/MappedFile.h"

namespace facebook::react {

using starling::MappedFile;

NativeMidiRenderer::NativeMidiRenderer(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeMidiRendererCxxSpec(std::move(jsInvoker)) {}

NativeMidiRenderer::~NativeMidiRenderer() {
    for (Job& job : jobs_) {
        job.isCancelled = true;
    }
    jobs_.clear();
}

template <typename Promise, typename Work>
NativeMidiRenderer::Job& NativeMidiRenderer::startJob(Promise promise, Work work) {
    jobs_.remove_if([](const Job& job) {
        return !job.completion.valid() ||
               job.completion.wait_for(std::chrono::seconds(0)) == std::future_status::ready;
    });
    Job& job = jobs_.emplace_back();
    job.completion = std::async(std::launch::async, [promise, work, &job]() mutable {
        try {
            work(job);
        } catch (const std::exception& error) {
            promise.reject(Error(error.what()));
        }
    });
    return job;
}

AsyncPromise<std::string> NativeMidiRenderer::inspectMidiFile(jsi::Runtime& runtime, std::string path) {
    AsyncPromise<std::string> promise(runtime, jsInvoker_);
    startJob(promise, [promise, path](const Job&) mutable {
        promise.resolve(starling::createMidiReport(MappedFile(path).getBytes()));
    });
    return promise;
}

AsyncPromise<std::string> NativeMidiRenderer::inspectSoundBank(jsi::Runtime& runtime, std::string path) {
    AsyncPromise<std::string> promise(runtime, jsInvoker_);
    startJob(promise, [promise, path](const Job&) mutable {
        promise.resolve(starling::createBankReport(MappedFile(path).getBytes()));
    });
    return promise;
}

AsyncPromise<> NativeMidiRenderer::renderMidiFile(jsi::Runtime& runtime, std::string renderId,
                                                  std::string midiPath, std::string bankPath,
                                                  std::string outputPath) {
    AsyncPromise<> promise(runtime, jsInvoker_);
    const auto renderFile = [=, this](const Job& job) mutable {
        const starling::RenderOptions options{
            .reportProgress =
                [&](double fraction) {
                    emitOnRenderProgress(RenderProgress{renderId, fraction});
                },
            .isCancelled = [&] { return job.isCancelled.load(); },
        };
        const MappedFile midiFile(midiPath);
        const MappedFile bankFile(bankPath);
        const starling::Renderer renderer(midiFile.getBytes(), bankFile.getBytes());
        std::filesystem::create_directories(std::filesystem::path(outputPath).parent_path());
        std::ofstream output(outputPath, std::ios::binary);
        renderer.writeWav(output, options);
        promise.resolve();
    };
    startJob(promise, renderFile).renderId = renderId;
    return promise;
}

void NativeMidiRenderer::cancelRender(jsi::Runtime& /*runtime*/, std::string renderId) {
    for (Job& job : jobs_) {
        if (job.renderId == renderId) {
            job.isCancelled = true;
        }
    }
}

} // namespace facebook::react
