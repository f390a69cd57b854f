export interface LocalRequest {
  address: string;
  path: string;
  body: string;
}

export interface LocalNetworkGateway {
  /** POSTs text to a lock and returns the response body. Rejects unless the status is 2xx. */
  postText(request: LocalRequest, signal: AbortSignal): Promise<string>;
}

export const nativeLocalNetwork: LocalNetworkGateway = {
  async postText({ address, path, body }, signal) {
    const url = `http://${address}${path}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'text/plain' },
      body,
      signal,
    });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    return response.text();
  },
};
