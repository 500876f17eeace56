// Follows react-native-pdf 7.0.5 as patches/ leaves it: index.js, RNPDFPdfView.mm on iOS, and on
// Android PdfView.java with the AndroidPdfViewer 4.0.1 that it extends.
import { File } from 'expo-file-system';
import { PDFDocument } from '@cantoo/pdf-lib';
import { Component } from 'react';
import { Dimensions, PixelRatio, Platform, View } from 'react-native';

const android = Platform.OS === 'android';

export const pdfDevice = {
  /** The mounted view. */
  view: null,
  /** How often any document has been loaded. */
  loads: 0,
  /** `{ pageCount, outline? }` to use in place of the stored file's bytes. */
  document: null,
  /** What the steps 'load' and 'draw' wait for. */
  waits: {},
  /** Makes a step slow. It ends when the returned function is called. */
  stall(step) {
    let finish;
    this.waits[step] = new Promise((resolve) => {
      finish = resolve;
    });
    return async () => finish();
  },
  reset() {
    Object.assign(this, { view: null, loads: 0, document: null, waits: {} });
  },
};

async function readDocument(uri) {
  if (pdfDevice.document) return pdfDevice.document;
  let document;
  try {
    const bytes = Uint8Array.from(await new File(uri).bytes());
    document = await PDFDocument.load(bytes, { ignoreEncryption: true });
    if (!document.isEncrypted) return { pageCount: document.getPageCount() };
  } catch {
    throw new Error(android ? 'cannot create document' : `Load pdf failed. path=${uri}`);
  }
  throw new Error('Password required or incorrect password.');
}

/** Callbacks are left out, as they never reach the native view. */
const nativeProps = (props) => JSON.stringify(props);

export default class Pdf extends Component {
  /** The page of the file that is on the screen. */
  shownPage = null;
  /** The opening page or the last one set, to which a load goes, and on iOS a resize. */
  lastSetPage = null;
  pageCount = 0;
  /** How far the reader has scrolled into the page. A jump goes to its top. */
  offset = 0;
  size = Dimensions.get('window');

  componentDidMount() {
    pdfDevice.view = this;
    this.load(this.props.page);
  }

  componentDidUpdate(previous) {
    if (nativeProps(previous) !== nativeProps(this.props)) this.load(this.props.page);
  }

  componentWillUnmount() {
    this.unmounted = true;
    if (pdfDevice.view === this) pdfDevice.view = null;
  }

  /** Events cross from the native side later, in order. */
  send(name, ...args) {
    queueMicrotask(() => {
      if (!this.unmounted) this.props[name]?.(...args);
    });
  }

  async load(page) {
    pdfDevice.loads += 1;
    this.pageCount = 0;
    this.lastSetPage = page;
    if (pdfDevice.waits.load) await pdfDevice.waits.load;
    try {
      const { pageCount, outline = [] } = await readDocument(this.props.source.uri);
      this.pageCount = pageCount;
      this.send('onLoadComplete', pageCount, this.props.source.uri, {}, outline);
    } catch (error) {
      this.send('onError', error);
      return;
    }
    if (!android) this.show(1);
    this.show(this.lastSetPage);
    if (pdfDevice.waits.draw) await pdfDevice.waits.draw;
    if (android) this.send('onPageShown');
  }

  /** Android clamps and always reports. iOS ignores a page out of range, and reports changes. */
  show(page) {
    const next = Math.min(Math.max(page, 1), this.pageCount);
    if (!android && (next !== page || next === this.shownPage)) return;
    this.shownPage = next;
    this.send('onPageChanged', next, this.pageCount);
  }

  setPage(page) {
    if (page === null || Number.isNaN(Number(page))) {
      throw new Error('Specified pageNumber is not a number');
    }
    this.lastSetPage = page;
    if (!this.pageCount) return;
    this.offset = 0;
    queueMicrotask(() => this.show(page));
  }

  /** Android keeps the point at the centre of the view. */
  resize(size) {
    this.size = size;
    if (android) return;
    this.offset = 0;
    this.show(1);
    this.show(this.lastSetPage);
  }

  /** Android drops the document while another screen covers it, then loads it and restores the view. */
  async reattach() {
    if (android) await this.load(this.shownPage);
  }

  /** The next page lies to the right, unless the view runs right to left. */
  swipe(direction) {
    const towardsRight = direction === 'right' ? -1 : 1;
    this.show(this.shownPage + (this.props.enableRTL ? -towardsRight : towardsRight));
  }

  /**
   * A single tap, on a link if it names a `page` or a `url`. Android reports a link before its page.
   * On iOS the order is PDFKit's, and may be either. Android counts in pixels, and iOS in points.
   */
  tap({ x = 0.5, y = 0.5, page, url, jumpFirst = !android } = {}) {
    const from = this.shownPage;
    const unit = android ? PixelRatio.get() : 1;
    if (url) {
      this.send('onPressLink', url);
    } else if (page) {
      if (jumpFirst) this.show(page);
      this.send('onPressPageLink', from, page);
      if (!jumpFirst) this.show(page);
    } else {
      this.send('onPageSingleTap', from, x * this.size.width * unit, y * this.size.height * unit);
    }
  }

  zoomTo(zoom) {
    this.send('onScaleChanged', zoom);
  }

  render() {
    return <View testID="native-pdf" />;
  }
}
