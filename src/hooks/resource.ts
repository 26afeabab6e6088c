export type Resource<T> =
  | {status: 'loading'}
  /** Nothing is cached and the server cannot be reached. */
  | {status: 'offline'}
  | {status: 'error'; error: unknown; retry: () => void}
  | {status: 'ready'; data: T};

export const LOADING = {status: 'loading'} as const;
export const OFFLINE = {status: 'offline'} as const;

export function getResourceData<T>(resource: Resource<T>): T | null {
  return resource.status === 'ready' ? resource.data : null;
}

/** Ready when every resource is; otherwise the first resource that is not. */
export function combineResources<
  Values extends Record<string, unknown>,
>(resources: {[Key in keyof Values]: Resource<Values[Key]>}): Resource<Values> {
  const values: Record<string, unknown> = {};
  for (const [key, resource] of Object.entries<Resource<unknown>>(resources)) {
    if (resource.status !== 'ready') {
      return resource;
    }
    values[key] = resource.data;
  }
  return {status: 'ready', data: values as Values};
}
