import * as v from 'valibot';
import { decodeRecord, encodeRecord } from '../../utils/storage/record.js';
import { descriptionPath } from '../../utils/downloads/paths.js';
import { shelfEntrySchema } from '../../utils/downloads/records.js';

/** Beside each PDF lies a copy of the shelf entries that use it, from which they can be rebuilt. */
const schema = v.array(shelfEntrySchema);

export const writeDescription = (files, entries) =>
  files.writeText(descriptionPath(entries[0].volume), encodeRecord(schema, entries));

/** The entries in the description of a PDF: none if it is missing or damaged. */
export const readDescription = (files, volume) =>
  files.readText(descriptionPath(volume)).then(
    (text) => decodeRecord(schema, text) ?? [],
    () => [],
  );
