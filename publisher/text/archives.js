import { gunzipSync } from 'node:zlib';
import { parseTar } from 'nanotar';
import protobuf from 'protobufjs';
import bzip2 from 'seek-bzip';

/** The tables of a SunnahApp collection, as lists of rows. A row that occurs twice is kept once. */
export function readTables(archive) {
  const members = parseTar(bzip2.decode(archive));
  const rowsOf = (table) => {
    const { text } = members.find(({ name }) => name.endsWith(`_${table}.jsontxt`));
    return [...new Set(text.trim().split(/\r?\n/))].map((line) => JSON.parse(line));
  };
  return { kitabs: rowsOf('books'), babs: rowsOf('chapters'), hadiths: rowsOf('hadiths') };
}

const Corpus = protobuf
  .parse(
    `syntax = "proto3";
    message Section { string id = 1; string language = 2; string title = 3; string opening = 4; }
    message Hadith { string id = 1; string kitab = 4; string bab = 5; }
    message Text { string id = 1; string language = 2; string parts = 3; }
    message Reference { string id = 1; string type = 2; string value = 3; }
    message Corpus {
      repeated Section kitabs = 7;
      repeated Section babs = 9;
      repeated Hadith hadiths = 10;
      repeated Text texts = 11;
      repeated Reference references = 12;
    }`,
  )
  .root.lookupType('Corpus');

/** The fields that are used of a SunnahApp corpus, a gzipped Protocol Buffers message. */
export const readCorpus = (archive) => Corpus.decode(gunzipSync(archive));
