#include "../tests/support/Fixtures.h"
#include "../tests/support/renderOpening.h"
#include "Reports.h"

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
    using namespace starling;
    static const Buffer bank = encodeBank(createBankFixture());
    createMidiReport({data, size});
    renderOpening({data, size}, bank);
    return 0;
}
