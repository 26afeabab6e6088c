// A corrupt emulator stream can also stall a listener without any error; see
// tests/support/recoverCorruptStreams.ts. Each failed attempt is logged.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
