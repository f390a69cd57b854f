/** Returns the names of the `secrets` that occur in `records` as text, hexadecimal or base64. */
export function listExposedSecrets(records, secrets) {
  const json = JSON.stringify(records);
  const decodedValues = json.match(/[\w+/-]+/g).map((value) => Buffer.from(value, 'base64'));
  const exposedBytes = Buffer.concat([Buffer.from(json), ...decodedValues]);

  return Object.keys(secrets).filter((name) => {
    const secretBytes = Buffer.from(secrets[name]);
    return exposedBytes.includes(secretBytes) || json.includes(secretBytes.toString('hex'));
  });
}
