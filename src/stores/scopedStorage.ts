import { mixed, number, object, type Schema } from 'yup';

import type { Gateways } from '../gateways';
import { logError } from '../utils/logError';

const FORMAT_VERSION = 1;
const SECRET_MARKER_PREFIX = 'secret.';

const envelopeSchema = object({
  version: number().required().oneOf([FORMAT_VERSION]),
  value: mixed().nullable(),
});

export type StoredSchema<Value> = Pick<Schema<Value>, 'validateSync'>;
export type ScopedStorage = Awaited<ReturnType<typeof openScopedStorage>>;

/** Loads the entries of one scope, the device or an account, so that later reads are synchronous. */
export async function openScopedStorage(
  { storage, secureStorage }: Pick<Gateways, 'storage' | 'secureStorage'>,
  scope: string
) {
  const prefix = `soleira.${scope}.`;
  const entries = await storage.readEntries(prefix);
  let isErased = false;

  function listKeys(keyPrefix: string): string[] {
    const keys = [...entries.keys()].map((key) => key.slice(prefix.length));
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  /** Returns undefined for a missing or corrupt entry. */
  function readValue<Value>(key: string, schema: StoredSchema<Value>): Value | undefined {
    const json = entries.get(prefix + key);
    if (json === undefined) return undefined;
    try {
      const { value } = envelopeSchema.validateSync(JSON.parse(json), { strict: true });
      return schema.validateSync(value, { strict: true });
    } catch (cause) {
      logError(new Error(`Stored entry ${key} is invalid and was ignored`, { cause }));
      return undefined;
    }
  }

  /** Does nothing after `eraseEntries`, so a late response cannot restore a signed-out user's data. */
  async function writeValue(key: string, value: unknown): Promise<void> {
    if (isErased) return;
    const json = JSON.stringify({ version: FORMAT_VERSION, value });
    entries.set(prefix + key, json);
    await storage.writeEntry(prefix + key, json);
  }

  async function deleteValues(keys: string[]): Promise<void> {
    const storageKeys = keys.map((key) => prefix + key);
    storageKeys.forEach((key) => entries.delete(key));
    if (storageKeys.length > 0) await storage.deleteEntries(storageKeys);
  }

  return {
    listKeys,
    readValue,
    writeValue,
    deleteValues,
    countCharacters: (keyPrefix: string) =>
      listKeys(keyPrefix).reduce(
        (total, key) => total + (entries.get(prefix + key)?.length ?? 0),
        0
      ),
    readSecret: (key: string) => secureStorage.readSecret(prefix + SECRET_MARKER_PREFIX + key),

    /** Secure storage cannot list its keys, so a marker entry records each one for erasure. */
    async writeSecret(key: string, value: string): Promise<void> {
      await writeValue(SECRET_MARKER_PREFIX + key, true);
      if (!isErased) await secureStorage.writeSecret(prefix + SECRET_MARKER_PREFIX + key, value);
    },

    async eraseEntries(): Promise<void> {
      isErased = true;
      await Promise.all(
        listKeys(SECRET_MARKER_PREFIX).map((key) => secureStorage.deleteSecret(prefix + key))
      );
      await deleteValues(listKeys(''));
    },
  };
}
