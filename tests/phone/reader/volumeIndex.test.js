import { readFileSync, writeFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useShelf } from '../../../src/store/shelf';
import { openVolumeIndex, searchShelf } from '../../../src/store/volumeIndex';
import { parseQuery } from '../../../src/utils/search/query';
import { disk } from '../standins/fileSystem';
import { launchApp } from '../support/app';
import { pdfLoaded } from '../support/pdf';
import { shelveLibrary } from '../support/shelf';

const volumeOf = (pages, version) => ({
  pageCount: pages.length,
  index: { version, labels: pages.map((_, at) => String(at + 7)), contents: [], pages },
});
const BOOK = {
  id: 'wells',
  volumes: [
    volumeOf(['البئر فيها ماء', 'شرب من مَاءِ البِئْرِ', 'صفحة أخرى']),
    volumeOf(['هذا ماء البئر'], 1),
  ],
};

async function searchBoth() {
  let last;
  const { signal } = new AbortController();
  const query = parseQuery('ماء البئر');
  const volumeIds = ['wells-1', 'wells-2'];
  await act(() => searchShelf({ query, volumeIds, signal, report: (next) => (last = next) }));
  return last;
}

test('in a book the phrase comes first, and a near match is labelled', async () => {
  await shelveLibrary([BOOK]);
  await launchApp('/read/wells-1');
  await pdfLoaded();
  fireEvent.press(await screen.findByTestId('open-search'));
  fireEvent.changeText(await screen.findByTestId('book-search'), 'ماء البئر');
  await waitFor(() => expect(screen.getAllByTestId('search-match')).toHaveLength(3));
  const [exact, near] = screen.getAllByTestId('search-result');
  expect(exact).toHaveTextContent('Vol. 1 · Printed page 8شرب من مَاءِ البِئْرِ');
  expect(near).toHaveTextContent(/Printed page 7Near match/);
  await waitFor(() => expect(disk.openHandles).toBe(0));
});

test('a result in a series that the interface has no name for is cited by its number', async () => {
  const anchors = [{ type: 'number', series: 'appendix', from: 4, to: 4, label: '4' }];
  const entry = { kind: 'entry', runs: [{ style: 'plain', text: 'ماء البئر' }], anchors };
  await shelveLibrary([{ ...BOOK, volumes: [volumeOf([[entry]])] }]);
  await launchApp('/read/wells-1');
  await pdfLoaded();
  fireEvent.press(await screen.findByTestId('open-search'));
  fireEvent.changeText(await screen.findByTestId('book-search'), 'ماء البئر');
  await screen.findAllByTestId('search-match');
  expect(screen.getByTestId('search-result')).toHaveTextContent(/Printed page 7 · No\. 4/);
});

test('a damaged index is named and fetched again, and the other volumes are searched', async () => {
  await shelveLibrary([{ ...BOOK, volumes: [volumeOf(['ماء البئر هنا']), BOOK.volumes[1]] }]);
  await launchApp('/library');
  const file = disk.pathOf(useShelf.getState()['wells-1'].indexPath);
  const sound = readFileSync(file);
  writeFileSync(file, Buffer.from(sound).fill(0, sound.length >> 1));

  const { found, skipped } = await searchBoth();
  expect(skipped).toEqual([{ volumeId: 'wells-1', problem: 'damaged' }]);
  expect(found.map(({ volumeId }) => volumeId)).toEqual(['wells-2']);

  await waitFor(() => {
    expect(readFileSync(file).equals(sound)).toBe(true);
    expect(useShelf.getState()['wells-1'].indexPath).toBeDefined();
  });
  expect((await searchBoth()).found).toHaveLength(2);
  expect((await openVolumeIndex('wells-1')).labels).toEqual(['7']);
});
