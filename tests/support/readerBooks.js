import { countedLabels } from '../../src/utils/reader/place.js';

/** An index whose printed numbers begin after `frontPages`. Every hundredth page mentions a garden. */
export const indexOf = ({ pageCount, frontPages, contents = [] }) => ({
  version: 1,
  labels: countedLabels({ page: frontPages + 1, printed: 1 }, pageCount),
  contents,
  pages: Array.from({ length: pageCount }, (_, at) => ((at + 1) % 100 ? 'a road' : 'a garden')),
});

const CONTENTS = [
  { title: 'Part one', page: 16, level: 1 },
  { title: 'On rivers', page: 16, level: 2 },
  { title: 'On wells', page: 60, level: 2 },
  { title: 'Part two', page: 200, level: 1 },
  { title: 'On markets', page: 210, level: 2 },
  { title: 'بَابُ المَدْرَسَةِ', page: 300, level: 2 },
];

/** A right-to-left set. Its first volume has 400 pages, 15 of them before printed page 1. */
export const SET = {
  id: 'set',
  edition: 'Second edition',
  volumes: [
    { pageCount: 400, index: indexOf({ pageCount: 400, frontPages: 15, contents: CONTENTS }) },
    { pageCount: 30, index: indexOf({ pageCount: 30, frontPages: 2 }) },
    { pageCount: 10 },
  ],
};

/** One volume with no index, as a catalog with only the required fields gives it. */
export const SCAN = { id: 'scan', language: 'en', volumes: [{ pageCount: 80 }] };
