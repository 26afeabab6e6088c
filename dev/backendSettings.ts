/** Where a client finds a local backend. Each `…Host` is `host:port`. */
export type BackendSettings = {
  projectId: string;
  authEmulatorHost: string;
  firestoreEmulatorHost: string;
  /** A function's URL is `${functionsUrl}/${name}`. */
  functionsUrl: string;
  publicBaseUrl: string;
};
