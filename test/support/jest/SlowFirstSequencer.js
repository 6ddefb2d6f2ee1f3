const Sequencer = require("@jest/test-sequencer").default;

/** Short files that generate many cases. */
const SLOW_SPEC_PATTERN = /\/(recomputation|roundTrip|routeAccess|simulation)\.spec\.ts$/;

/** Without cached durations Jest starts the largest files first, so a slow spec would run last, on one core. */
module.exports = class SlowFirstSequencer extends Sequencer {
	sort(tests) {
		const sortedTests = super.sort(tests);
		const isSlow = ({ path }) => SLOW_SPEC_PATTERN.test(path);
		return [...sortedTests.filter(isSlow), ...sortedTests.filter((test) => !isSlow(test))];
	}
};
