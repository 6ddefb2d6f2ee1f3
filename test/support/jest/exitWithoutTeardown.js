// Jest kills a worker that takes 500 ms to exit, and Node can take longer than that to free a large heap.
// `process.exit` skips that step. `beforeExit` needs an empty event loop, so a leaked handle is still reported.
process.once("beforeExit", () => process.exit());
