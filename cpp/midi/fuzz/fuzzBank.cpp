#include "../tests/support/Fixtures.h"
#include "../tests/support/renderOpening.h"

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
    using namespace starling;
    static const Buffer song = createRmidFixture();
    renderOpening(song, {data, size});
    return 0;
}
