// Follows react-native-pdf 7.0.5: index.js, RNPDFPdfView.mm on iOS, and PdfView.java on Android.
import { File } from 'expo-file-system';
import { PDFDocument } from 'pdf-lib';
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

  get reversed() {
    return android && Boolean(this.props.enableRTL);
  }

  /** The page of the file that is on the screen. */
  get shownPage() {
    return this.reversed ? this.pageCount + 1 - this.nativePage : this.nativePage;
  }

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
    this.show(this.reversed && page !== 1 ? this.pageCount : page);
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
    queueMicrotask(() => this.show(page));
  }

  resize() {
    if (android) return;
    this.show(1);
    this.show(this.lastSetPage);
  }

  /** Android drops the document while another screen covers it, and loads it again afterwards. */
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

  /** Android counts from the opening scale. */
  zoomTo(zoom) {
    this.send('onScaleChanged', android ? zoom / this.props.scale : zoom);
  }

  render() {
    return <View testID="native-pdf" />;
  }
}
