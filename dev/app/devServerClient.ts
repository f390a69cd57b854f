import { devServerUrl } from './devServerUrl';

/** Sends a GET, or a POST if there is a body, and returns the JSON response. */
export async function requestDevServer<Response>(path: string, body?: object): Promise<Response> {
  const response = await fetch(
    `${devServerUrl.origin}${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }
  );
  if (!response.ok) throw new Error(`Dev server path ${path} returned status ${response.status}`);
  return response.json();
}
