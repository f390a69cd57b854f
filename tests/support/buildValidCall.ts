import { sampleCallBuilders } from '../../dev/fixtures/sampleCalls';

/** The sample call of `name`. That of `openDoor` expires at once, so it does not wait for a lock. */
export async function buildValidCall(sample, name) {
  const { caller, request } = await sampleCallBuilders[name](sample);
  const overrides = name === 'openDoor' ? { expiresAt: 0 } : {};
  return { caller, request: { ...request, ...overrides } };
}
