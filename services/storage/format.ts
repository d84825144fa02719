import * as v from 'valibot';

export const FORMAT_VERSION = 1;

/** Stored data is a set of named entries, each of which is read, changed and merged on its own. */
export type Entries = Record<string, unknown>;

export interface Decoded<Data> {
  data: Data;
  /** False if the text held anything that `data` leaves out. */
  isWhole: boolean;
}

/** How the value under one storage key is laid out. */
export interface StoredFormat<Data extends Entries> {
  key: string;
  defaults: Data;
  fromJson(json: unknown): Decoded<Data>;
  toJson(data: Data): unknown;
}

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export function decode<Data extends Entries>(
  format: StoredFormat<Data>,
  text: string | null,
): Decoded<Data> {
  if (text === null) return { data: format.defaults, isWhole: true };
  const envelope = v.safeParse(EnvelopeSchema, text);
  if (!envelope.success) return { data: format.defaults, isWhole: false };
  return format.fromJson(envelope.output.data);
}

export function encode<Data extends Entries>(format: StoredFormat<Data>, data: Data): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: format.toJson(data) });
}

/** A format for an object with fixed fields, where a bad field falls back to its default alone. */
export function fieldsFormat<Data extends Entries>(
  key: string,
  defaults: Data,
  schemaOf: (field: keyof Data & string) => v.GenericSchema,
): StoredFormat<Data> {
  function fromJson(json: unknown): Decoded<Data> {
    if (!v.is(v.looseObject({}), json)) return { data: defaults, isWhole: false };
    const readable = Object.keys(defaults).flatMap((field) => {
      const parsed = v.safeParse(schemaOf(field), json[field]);
      return parsed.success ? [[field, parsed.output]] : [];
    });
    const isWhole = readable.length === Object.keys(json).length;
    return { data: { ...defaults, ...Object.fromEntries(readable) }, isWhole };
  }
  return { key, defaults, fromJson, toJson: (data) => data };
}
