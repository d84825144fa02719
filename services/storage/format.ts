import * as v from 'valibot';

import { applyChanges, type Entries } from './merge';

const FORMAT_VERSION = 1;

/** Far beyond any usable field or name. A huge paste, stored whole, would use up the storage. */
const LONGEST_STORED_TEXT = 2000;

export interface Decoded<Data> {
  readable: Partial<Data>;
  /** False if the text held anything that `readable` leaves out. */
  isWhole: boolean;
}

export const UNREADABLE = { readable: {}, isWhole: false };

/** How the value under one storage key is laid out. */
export interface StoredFormat<Data extends Entries> {
  key: string;
  defaults: Data;
  fromJson(json: unknown): Decoded<Data>;
  toJson(data: Data): unknown;
  /** `onto`, with what changed between `before` and `after`. */
  merge(before: Data, after: Data, onto: Data): Data;
}

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export function decode<Data extends Entries>(
  format: StoredFormat<Data>,
  text: string,
): Decoded<Data> {
  const envelope = v.safeParse(EnvelopeSchema, text);
  return envelope.success ? format.fromJson(envelope.output.data) : UNREADABLE;
}

export function encode<Data extends Entries>(format: StoredFormat<Data>, data: Data): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: format.toJson(data) }, (_name, value) =>
    typeof value === 'string' ? value.slice(0, LONGEST_STORED_TEXT) : value,
  );
}

/** A format for an object with fixed fields, where a bad field falls back to its default alone. */
export function fieldsFormat<Data extends Entries>(
  key: string,
  defaults: Data,
  schemaOf: (field: keyof Data & string) => v.GenericSchema,
): StoredFormat<Data> {
  function fromJson(json: unknown): Decoded<Data> {
    if (!v.is(v.looseObject({}), json)) return UNREADABLE;
    const fields = Object.keys(defaults).flatMap((field) => {
      const parsed = v.safeParse(schemaOf(field), json[field]);
      return parsed.success ? [[field, parsed.output]] : [];
    });
    const isWhole = fields.length === Object.keys(json).length;
    return { readable: Object.fromEntries(fields), isWhole };
  }
  return { key, defaults, fromJson, toJson: (data) => data, merge: applyChanges };
}
