import * as v from 'valibot';

const FORMAT_VERSION = 1;

const envelopeOf = (schema) => v.object({ version: v.literal(FORMAT_VERSION), data: schema });

/** Throws if `data` breaks its schema, since the next launch would have to set it aside. */
export function encodeRecord(schema, data) {
  v.assert(schema, data);
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** The record's data, or undefined if it is damaged or of a format that this release predates. */
export function decodeRecord(schema, text) {
  try {
    const record = JSON.parse(text);
    return v.is(envelopeOf(schema), record) ? record.data : undefined;
  } catch {
    return undefined;
  }
}
