// RTK Query starts a 500 ms timer after a subscription changes and offers no way to cancel it. Jest kills a
// worker that takes 500 ms to exit, so no timer may keep the process alive once the last test has ended.
globalThis.setTimeout = new Proxy(setTimeout, {
	apply: (target, receiver, timerArguments) => Reflect.apply(target, receiver, timerArguments).unref(),
});
