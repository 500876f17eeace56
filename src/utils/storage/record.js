import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** Throws if `data` breaks its schema, since the next launch would have to set it aside. */
export function encodeRecord(schema, data) {
  v.assert(schema, data);
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

const isGroup = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function withDefaults(data, defaults) {
  if (!isGroup(data) || !isGroup(defaults)) return data;
  const filled = Object.entries(defaults).map(([field, fallback]) => [
    field,
    field in data ? withDefaults(data[field], fallback) : fallback,
  ]);
  return { ...data, ...Object.fromEntries(filled) };
}

/**
 * The record's data, or undefined if it is damaged or of a format that this release predates.
 * `defaults` supplies the fields, at any depth, that were added since the record was written.
 */
export function decodeRecord(schema, text, defaults) {
  try {
    const record = JSON.parse(text);
    const data = withDefaults(record.data, defaults);
    return record.version === FORMAT_VERSION && v.is(schema, data) ? data : undefined;
  } catch {
    return undefined;
  }
}
