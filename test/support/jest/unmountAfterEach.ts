import { cleanupAsync } from "@testing-library/react-native/pure";

// Must precede Testing Library's own hook, which yields to the event loop before it unmounts. A pending timer,
// such as the tab navigator's, would then update state outside act().
afterEach(cleanupAsync);
