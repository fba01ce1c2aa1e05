// Importing it replaces `requestAnimationFrame`, so it must load before the replacement below.
import "react-native-worklets";

const FRAME_INTERVAL_MS = 16;

// The default mock has no delay, which makes an animation an endless loop under fake timers.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
globalThis.cancelAnimationFrame = (frameId) => clearTimeout(frameId);

// Development builds capture a stack for each element and worklet, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

afterEach(() => {
  jest.useRealTimers();
});
