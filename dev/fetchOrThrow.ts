export async function fetchOrThrow(
  url: string,
  request: RequestInit = {},
): Promise<Response> {
  const response = await fetch(url, request);
  if (!response.ok) {
    throw new Error(
      `${request.method ?? 'GET'} ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

export async function requestJson<Result>(
  method: string,
  url: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetchOrThrow(url, {
    method,
    // The emulators accept this literal token as an administrator.
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Result;
}
