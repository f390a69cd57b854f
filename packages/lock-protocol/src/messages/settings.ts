import type { CodecValue } from '../encoding/codec';
import { createStructCodec } from '../encoding/composites';
import { createEnumCodec, uint16 } from '../encoding/scalars';

export const settingsCodec = createStructCodec({
  pulseMs: uint16,
  direction: createEnumCodec(['cw', 'ccw']),
  standbyLight: createEnumCodec(['off', 'dim', 'on']),
});
export type Settings = CodecValue<typeof settingsCodec>;
