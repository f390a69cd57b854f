import { createMalformedError, type Codec, type CodecValue } from './codec';
import { boolean, uint16, uint8 } from './scalars';

type FieldCodecs = Record<string, Codec<unknown>>;
type StructValue<Fields> = { [Name in keyof Fields]: CodecValue<Fields[Name]> };

type VariantFormats = Record<string, { tag: number; fields: FieldCodecs }>;
type UnionValue<Variants extends VariantFormats> = {
  [Type in keyof Variants]: { type: Type } & StructValue<Variants[Type]['fields']>;
}[keyof Variants];

function writeFields(fields: FieldCodecs, value: Record<string, unknown>, output: number[]): void {
  for (const [name, codec] of Object.entries(fields)) codec.write(value[name], output);
}

/** The fields in declaration order, without names or padding. */
export function createStructCodec<Fields extends FieldCodecs>(
  fields: Fields
): Codec<StructValue<Fields>> {
  return {
    write: (value, output) => writeFields(fields, value, output),
    read(readBytes) {
      const entries = Object.entries(fields).map(([name, codec]) => [name, codec.read(readBytes)]);
      return Object.fromEntries(entries);
    },
  };
}

/** A variant's one-byte tag, then its fields. The value's `type` is the variant's name. */
export function createUnionCodec<Variants extends VariantFormats>(
  variants: Variants
): Codec<UnionValue<Variants>>;
export function createUnionCodec(variants: VariantFormats): Codec<{ type: string }> {
  return {
    write(value, output) {
      const variant = variants[value.type];
      if (!variant) throw createMalformedError(`Unknown variant type ${value.type}`);
      uint8.write(variant.tag, output);
      writeFields(variant.fields, value, output);
    },
    read(readBytes) {
      const tag = uint8.read(readBytes);
      const entry = Object.entries(variants).find(([, variant]) => variant.tag === tag);
      if (!entry) throw createMalformedError(`Unknown variant tag ${tag}`);
      const [type, { fields }] = entry;
      return { type, ...createStructCodec(fields).read(readBytes) };
    },
  };
}

/** A two-byte count, then the items. */
export function createListCodec<Item>(itemCodec: Codec<Item>, maxCount: number): Codec<Item[]> {
  function checkCount(itemCount: number): number {
    if (itemCount <= maxCount) return itemCount;
    throw createMalformedError(`Expected at most ${maxCount} items, received ${itemCount}`);
  }

  return {
    write(items, output) {
      uint16.write(checkCount(items.length), output);
      for (const item of items) itemCodec.write(item, output);
    },
    read: (readBytes) =>
      Array.from({ length: checkCount(uint16.read(readBytes)) }, () => itemCodec.read(readBytes)),
  };
}

/** A presence flag, then the value if there is one. */
export function createNullableCodec<Value>(codec: Codec<Value>): Codec<Value | null> {
  return {
    write(value, output) {
      boolean.write(value !== null, output);
      if (value !== null) codec.write(value, output);
    },
    read: (readBytes) => (boolean.read(readBytes) ? codec.read(readBytes) : null),
  };
}
