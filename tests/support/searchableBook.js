/** A volume for `writeLibrary` whose printed page 1 follows `frontPages`. `texts` is by file page. */
export function volumeWithText(texts, { pageCount = 12, frontPages = 2 } = {}) {
  const byPage = (valueOf) => Array.from({ length: pageCount }, (_, at) => valueOf(at + 1));
  const index = {
    version: 1,
    labels: byPage((page) => (page > frontPages ? String(page - frontPages) : null)),
    contents: [{ title: 'الفصل الأول', page: frontPages + 1, level: 1 }],
    pages: byPage((page) => texts[page] ?? 'صفحة أخرى'),
  };
  return { pageCount, index };
}

/** Two volumes that hold the phrase ماء البئر three times, once across a page break, and a scan. */
export const SEARCHABLE_BOOK = {
  id: 'wells',
  edition: 'Second edition',
  volumes: [
    volumeWithText({ 5: 'شرب من مَاءِ البِئْرِ ثم مضى', 8: 'وكان ماء', 9: 'البئر باردا' }),
    volumeWithText({ 7: 'هذا ماءُ ، البئر العذب' }),
    { pageCount: 3 },
  ],
};
