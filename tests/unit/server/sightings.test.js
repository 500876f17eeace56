import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readSightings } from '../../../server/libraryFiles.js';
import { scratchFolder } from '../publisher/support.js';

const SIGHTING = { monthKey: '1448-09', offsetDays: -1, timezones: ['Asia/Kolkata', 'UTC'] };
const fileWith = (fields) => JSON.stringify([SIGHTING, { ...SIGHTING, ...fields }]);

async function read(t, content) {
  const folder = await scratchFolder(t);
  await writeFile(path.join(folder, 'hijri.json'), content);
  return readSightings(folder);
}

test('sightings are read as Windows saves them', async (t) => {
  const saved = `\ufeff${JSON.stringify([SIGHTING], null, 2).replaceAll('\n', '\r\n')}`;
  assert.deepEqual(await read(t, saved), [SIGHTING]);
});

test('a mistake in the sightings is named with its place', async (t) => {
  const mistakes = [
    [fileWith({ timezone: ['Asia/Karachi'] }), /entry 2, "timezone" is not a field/],
    [fileWith({ timezones: ['asia/kolkata'] }), /IANA names.*has "asia\/kolkata"/],
    [fileWith({ timezones: ['Asia/KARACHI'] }), /IANA names/],
    [fileWith({ timezones: ['Asia/Lahore'] }), /IANA names/],
    [fileWith({ timezones: [] }), /one or more/],
    [fileWith({ monthKey: '1448-9' }), /"monthKey" must be .*"1448-09", and has "1448-9"/],
    [fileWith({ offsetDays: undefined }), /"offsetDays" must be .* has nothing/],
    [JSON.stringify(SIGHTING), /must be a list/],
    ['[{"monthKey": "1448-09",}]', /not JSON/],
    [Buffer.from('\ufeff[]', 'utf16le'), /UTF-8/],
  ];
  for (const [content, cause] of mistakes) await assert.rejects(read(t, content), cause);
});
