import express from 'express';
import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createGeocodeRoute } from '../../../server/geocode.js';
import { listen } from '../../../server/listen.js';
import { buildPlaceIndex } from '../../../server/placeIndex.js';
import { scratchFolder } from '../publisher/support.js';

const TOWN = { name: 'Town', asciiName: 'Town', otherNames: [], countryCode: 'PK' };

async function writeIndex(folder) {
  for (const [name, table] of Object.entries(buildPlaceIndex([TOWN]))) {
    await writeFile(path.join(folder, `${name}.tsv`), table);
  }
}

async function serve(t, folder) {
  const { url, close } = await listen(express().use(createGeocodeRoute(folder)));
  t.after(close);
  return () => fetch(`${url}?q=town`);
}

test('the city index is read at the start, and not by the first search', async (t) => {
  const folder = await scratchFolder(t);
  await writeIndex(folder);
  const search = await serve(t, folder);
  await rm(folder, { recursive: true });
  assert.equal((await (await search()).json())[0].name, 'Town, Pakistan');
});

test('a missing city index is reported, and found once it is there', async (t) => {
  const folder = await scratchFolder(t);
  const search = await serve(t, folder);
  assert.equal((await search()).status, 503);
  await writeIndex(folder);
  assert.equal((await search()).status, 200);
});
