import { registerCleanup } from './cleanup';

/** Passes the app's next call of `functionName` to `handleCall`, as a function that sends it. */
function interceptNextCall(functionName, handleCall) {
  const { fetch } = globalThis;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const sendRequest = () => fetch(url, options);
    if (!String(url).endsWith(`/${functionName}`)) return sendRequest();
    spy.mockRestore();
    return handleCall(sendRequest);
  });
  registerCleanup(() => spy.mockRestore());
}

/** The server handles the next call of `functionName`, but the phone never gets the response. */
export function dropNextResponse(functionName) {
  interceptNextCall(functionName, async (sendRequest) => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });
}

/** The next call of `functionName` is not sent until the returned function is called. */
export function holdNextRequest(functionName) {
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  interceptNextCall(functionName, (sendRequest) => release.then(sendRequest));
  return releaseRequest;
}
