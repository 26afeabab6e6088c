import {startTestBackend, type TestBackend} from './startTestBackend';

/** Starts a backend before the file's tests and stops it after them. The result is empty until then. */
export function setUpTestBackend(
  ...options: Parameters<typeof startTestBackend>
): TestBackend {
  const backend = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend(...options));
  });
  afterEach(() => {
    backend.clock.reset();
    backend.inbox.setAvailable(true);
    backend.fileServer.setAvailable(true);
    backend.pushSender.setAvailable(true);
  });
  afterAll(() => backend.stop());
  return backend;
}
