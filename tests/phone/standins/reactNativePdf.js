// Follows react-native-pdf 7.0.5: index.js, RNPDFPdfView.mm on iOS, and on Android PdfView.java
// with the AndroidPdfViewer 4.0.1 that it extends.
import { File } from 'expo-file-system';
import { PDFDocument } from '@cantoo/pdf-lib';
import { Component } from 'react';
import { Platform, View } from 'react-native';

const android = Platform.OS === 'android';

export const pdfDevice = {
  /** The mounted view. */
  view: null,
  /** How often any document has been loaded. */
  loads: 0,
  /** `{ pageCount, outline? }` to use in place of the stored file's bytes. */
  document: null,
  reset() {
    Object.assign(this, { view: null, loads: 0, document: null });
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
  /** The number that the native view would report. */
  nativePage = null;
  /** The opening page or the last one set, to which iOS returns on a resize. */
  lastSetPage = null;
  pageCount = 0;
  /** How far the reader has scrolled into the page. A jump goes to its top. */
  offset = 0;

  get reversed() {
    return android && Boolean(this.props.enableRTL);
  }

  /** The page of the file that is on the screen. */
  get shownPage() {
    return this.reversed ? this.pageCount + 1 - this.nativePage : this.nativePage;
  }

  componentDidMount() {
    pdfDevice.view = this;
    // Android starts to load twice, and in a reversed view the first start moves any page but 1.
    this.load(this.reversed && this.props.page !== 1 ? Infinity : this.props.page);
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
    try {
      const { pageCount, outline = [] } = await readDocument(this.props.source.uri);
      this.pageCount = pageCount;
      this.lastSetPage = page;
      this.send('onLoadComplete', pageCount, this.props.source.uri, {}, outline);
    } catch (error) {
      this.send('onError', error);
      return;
    }
    if (!android) this.show(1);
    this.show(page);
  }

  /** Android clamps and always reports. iOS ignores a page out of range, and reports changes. */
  show(page) {
    const next = Math.min(Math.max(page, 1), this.pageCount);
    if (!android && (next !== page || next === this.nativePage)) return;
    this.nativePage = next;
    this.send('onPageChanged', next, this.pageCount);
  }

  setPage(page) {
    if (page === null || Number.isNaN(Number(page))) {
      throw new Error('Specified pageNumber is not a number');
    }
    if (!this.pageCount) return;
    this.lastSetPage = page;
    this.offset = 0;
    queueMicrotask(() => this.show(page));
  }

  /** Android keeps the point at the centre of the view. */
  resize() {
    if (android) return;
    this.offset = 0;
    this.show(1);
    this.show(this.lastSetPage);
  }

  /** Android drops the document while another screen covers it, then loads it and restores the view. */
  async reattach() {
    if (android) await this.load(this.nativePage);
  }

  /** The next page lies to the right, unless the view runs right to left. */
  swipe(direction) {
    const towardsRight = direction === 'right' ? -1 : 1;
    this.show(this.nativePage + (this.props.enableRTL && !android ? -towardsRight : towardsRight));
  }

  scrollTo(page) {
    this.show(this.reversed ? this.pageCount + 1 - page : page);
  }

  /**
   * A single tap, on a link if it names a `page` or a `url`. The page is taken as it stands, even in
   * a reversed view. Android reports the tap first. On iOS the order is PDFKit's, and may be either.
   */
  tap({ page, url, linkFirst = !android } = {}) {
    const reportTap = () => this.send('onPageSingleTap', this.nativePage);
    if (!linkFirst) reportTap();
    if (page) this.show(page);
    if (url) this.send('onPressLink', url);
    if (linkFirst) reportTap();
  }

  /** Android counts from the opening scale. */
  zoomTo(zoom) {
    this.send('onScaleChanged', android ? zoom / this.props.scale : zoom);
  }

  render() {
    return <View testID="native-pdf" />;
  }
}
