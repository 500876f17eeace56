// What the phone's and the browser's twin of a service both promise. Jest and Chromium each give
// `run` their own `services` and a `device`, which plays the system and the user.

const bytesOf = (text) => new TextEncoder().encode(text);
const outcome = (promise) =>
  promise.then(
    () => 'resolves',
    () => 'rejects',
  );
const POINT = { lat: 21.405, lon: 39.875 };
const MINUTE_MS = 60_000;

async function append(files, name, ...texts) {
  const file = await files.openForAppend(name);
  await Promise.all(texts.map((text) => file.write(bytesOf(text))));
  await file.close();
}

/** A twin may report the same state twice. */
const noteChange = (heard, state) => heard.at(-1) !== state && heard.push(state);

const alertIn = (minutes, id) => ({
  id,
  at: Date.now() + minutes * MINUTE_MS,
  title: id,
  body: id,
  voiceId: null,
  soundName: 'Tone',
});

/** The server at `device.serverUrl()`. It sends the range that was asked for, and then falls silent. */
export function answerWithRange(request, response) {
  if (!request.headers.range) response.writeHead(404).end();
  else response.writeHead(206, { ETag: 'first' }).write(request.headers.range);
}

export const CONTRACTS = {
  'files: a text is replaced whole, in any script': {
    async run({ files }) {
      await files.writeText('books/a.json', 'a longer first text');
      await files.writeText('books/a.json', 'کتاب');
      const name = 'books/a.json';
      return [await files.readText(name), await files.sizeOf(name), await files.list('books')];
    },
    expected: ['کتاب', 8, ['books/a.json']],
  },
  'files: appended bytes keep their order, also after reopening': {
    async run({ files }) {
      await append(files, 'partial/a.part', 'a');
      await append(files, 'partial/a.part', 'b', 'c');
      return files.sha256Of('partial/a.part');
    },
    // The example of FIPS 180-2.
    expected: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  },
  'files: ranges come in the order asked': {
    async run({ files }) {
      await append(files, 'books/a', 'abcdef');
      const ranges = [
        { start: 4, end: 6 },
        { start: 0, end: 1 },
      ];
      return (await files.readRanges('books/a', ranges)).map((bytes) => [...bytes]);
    },
    expected: [[101, 102], [97]],
  },
  'files: a move replaces its target, and leaves nothing behind': {
    async run({ files }) {
      await files.writeText('partial/a', 'new');
      await files.writeText('books/a', 'old');
      await files.move('partial/a', 'books/a');
      return [await files.readText('books/a'), await files.list('partial')];
    },
    expected: ['new', []],
  },
  'files: an absent file has no size, can be removed, and cannot be read': {
    run: async ({ files }) => [
      await files.sizeOf('nowhere/a'),
      await files.list('nowhere'),
      await outcome(files.remove('nowhere/a')),
      await outcome(files.readText('nowhere/a')),
      await outcome(files.sha256Of('nowhere/a')),
    ],
    expected: [undefined, [], 'resolves', 'rejects', 'rejects'],
  },
  'storage: the last write of each row stands, until all are erased': {
    async run({ storage }) {
      const writes = [
        ['a', '1'],
        ['b', '2'],
        ['a', 'ع'],
        ['b', undefined],
        ['c', undefined],
      ];
      await Promise.all(writes.map((write) => storage.writeRow(...write)));
      const written = [...(await storage.readRows())];
      await storage.eraseRows();
      await storage.eraseRows();
      return [written, [...(await storage.readRows())]];
    },
    expected: [[['a', 'ع']], []],
  },
  'alerts: a schedule replaces the last one': {
    async run({ alertScheduler: { AlertScheduler } }, device) {
      await AlertScheduler.schedule([alertIn(1, 'dropped'), alertIn(2, 'kept')]);
      await AlertScheduler.schedule([alertIn(-60, 'past'), alertIn(3, 'kept'), alertIn(4, 'new')]);
      return device.alertsThatRing(AlertScheduler);
    },
    expected: ['kept', 'new'],
  },
  'alerts: none rings once all are cancelled': {
    async run({ alertScheduler: { AlertScheduler } }, device) {
      await AlertScheduler.schedule([alertIn(1, 'fajr')]);
      await AlertScheduler.cancelAll();
      return device.alertsThatRing(AlertScheduler);
    },
    expected: [],
  },
  'sharing: a file arrives with its name and text': {
    async run({ sharing }, device) {
      await sharing.shareJsonFile('bookmarks.json', '{"note":"مسألة"}');
      return device.sharedFile();
    },
    expected: { name: 'bookmarks.json', text: '{"note":"مسألة"}' },
  },
  'picker: it gives the size and text of a file, or null for none': {
    async run({ filePicker }, device) {
      const read = async (file) => [file.size, await file.text()];
      await device.willPick('نص');
      const picked = await filePicker.pickFile(read);
      await device.willPick(null);
      return [picked, await filePicker.pickFile(read)];
    },
    expected: [[4, 'نص'], null],
  },
  'network: it reports at once and on each change, until it is stopped': {
    async run({ network }, device) {
      const heard = [];
      const stop = network.watchNetwork(({ online }) => noteChange(heard, online));
      await device.setOnline(false);
      await device.setOnline(true);
      stop();
      await device.setOnline(false);
      return heard;
    },
    expected: [true, false, true],
  },
  'position: it is read without a question only once it is allowed': {
    async run({ position }, device) {
      const before = await position.readPosition({ mayAsk: false });
      await device.allowPosition(POINT);
      return [before, (await position.readPosition({ mayAsk: false })).point];
    },
    expected: [{ failure: 'denied' }, POINT],
  },
  'suspension: it reports sleeping and waking, until it is stopped': {
    async run({ suspension }, device) {
      const heard = [false];
      const stop = suspension.watchSuspension((isSuspended) => noteChange(heard, isSuspended));
      await device.setSuspended(true);
      await device.setSuspended(false);
      stop();
      await device.setSuspended(true);
      return heard;
    },
    expected: [false, true, false],
  },
  'tabs: a lone copy of the app leads, and again after giving way': {
    async run({ tabs }) {
      const leads = [];
      for (const turn of [1, 2]) {
        let giveWay;
        await new Promise((resolve) => (giveWay = tabs.seekLead(resolve)));
        leads.push(turn);
        giveWay();
      }
      return leads;
    },
    expected: [1, 2],
  },
  'audio: it sounds until it is stopped, and reports only an end that it reaches': {
    async run({ audio }, device) {
      const ended = [];
      const play = async (name) =>
        audio.playAudio(await device.recording(), () => ended.push(name));
      const stop = await play('stopped');
      const sounding = [device.isSounding()];
      stop();
      sounding.push(device.isSounding());
      await play('whole');
      await device.playToEnd();
      return [sounding, ended];
    },
    expected: [[true, false], ['whole']],
  },
  'heading: it runs clockwise from north, until it is stopped': {
    async run({ heading }, device) {
      const heard = [];
      const note = (reading) => noteChange(heard, Math.round(reading.heading + 360) % 360);
      const stop = heading.watchHeading(1000, note);
      await device.face(90);
      await device.face(225);
      stop();
      await device.face(10);
      return heard;
    },
    expected: [90, 225],
  },
  'back button: each press is heard once, until it is given back': {
    async run({ backButton }, device) {
      let presses = 0;
      const giveBack = backButton.takeBackButton(() => presses++);
      await device.pressBack();
      await device.pressBack();
      giveBack();
      await device.pressBack();
      return presses;
    },
    expected: 2,
  },
  'fetch: a body is read as it comes, and an abort ends a read that waits': {
    async run({ fetching: { fetch } }, device) {
      const request = new AbortController();
      const options = { headers: { Range: 'bytes=2-' }, cache: 'no-store', signal: request.signal };
      const { status, headers, body } = await fetch(await device.serverUrl(), options);
      const reader = body.getReader();
      const first = new TextDecoder().decode((await reader.read()).value);
      const waiting = outcome(reader.read());
      request.abort();
      return [status, headers.get('etag'), first, await waiting];
    },
    expected: [206, 'first', 'bytes=2-', 'rejects'],
  },
  'fetch: a refusal is an answer, not a failure': {
    async run({ fetching: { fetch } }, device) {
      const { signal } = new AbortController();
      const { ok, status } = await fetch(await device.serverUrl(), { signal });
      return [ok, status];
    },
    expected: [false, 404],
  },
};

export const PLAIN_BOOK = { id: 'book', volumes: [{ pageCount: 12 }] };

/** The page view, driven through the Reader. `reader.shows(n)` checks the view and its indicator. */
export async function pageViewContract(reader) {
  await reader.open();
  await reader.shows(1);
  for (const page of [12, 1, 7]) {
    await reader.jumpTo(page);
    await reader.shows(page);
  }
  await reader.reopen('');
  await reader.shows(7);
  await reader.reopen('?page=5');
  await reader.shows(5);
}

/** The slider, driven through the Reader's scrubber. `reader.step()` is a key's or a screen reader's. */
export async function sliderContract(reader) {
  await reader.open();
  await reader.shows(1);
  await reader.step();
  await reader.shows(2);
  await reader.slideToEnd({ whileHeld: () => reader.shows(2) });
  await reader.shows(12);
}

/** The pager, driven through the Library. `library.swipe(1)` is towards the next section. */
export async function pagerContract(library) {
  await library.shows('all');
  await library.swipe(1);
  await library.shows('tafseer');
  await library.tap('history');
  await library.shows('history');
  await library.swipe(-1);
  await library.shows('hadith');
}
