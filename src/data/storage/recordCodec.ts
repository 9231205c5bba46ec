import * as v from 'valibot';

/** Raise it when the shape of any record changes, and migrate older records in `decodeRecord`. */
const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined when `text` is not JSON, has another format version or fails `schema`. */
export function decodeRecord<Data>(schema: v.GenericSchema<Data>, text: string): Data | undefined {
  try {
    const envelope: unknown = JSON.parse(text);
    return v.is(envelopeSchema, envelope) && v.is(schema, envelope.data)
      ? envelope.data
      : undefined;
  } catch {
    return undefined;
  }
}
