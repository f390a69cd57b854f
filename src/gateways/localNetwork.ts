export interface LocalRequest {
  address: string;
  path: string;
  body: string;
}

export interface LocalResponse {
  status: number;
  body: string;
}

export interface LocalNetworkGateway {
  /** POSTs text to a lock. Rejects if no response arrives. */
  postText(request: LocalRequest, signal: AbortSignal): Promise<LocalResponse>;
}

export const nativeLocalNetwork: LocalNetworkGateway = {
  async postText({ address, path, body }, signal) {
    const response = await fetch(`http://${address}${path}`, {
      method: 'POST',
      headers: { 'content-type': 'text/plain' },
      body,
      signal,
    });
    return { status: response.status, body: await response.text() };
  },
};
