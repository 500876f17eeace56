import { File, Paths } from 'expo-file-system';
import { Dimensions, PixelRatio, Platform } from 'react-native';
import { clampPage, clampZoom, isWebLink, MAX_ZOOM, PAGE_GAP } from '../limits';
import { createPageKeeper } from './pageKeeper';

const FIT_WIDTH = 0;
const FIT_WHOLE_PAGE = 2;

/**
 * Flattens react-native-pdf's outline tree into `{ title, page, level }` entries. The tree arrives
 * as a string when the library could not parse it, and an entry with no page is out of range.
 */
function flattenOutline(tree, pageCount, level = 1) {
  if (!Array.isArray(tree)) return [];
  return tree.flatMap(({ title, pageIdx, children }) => {
    const entry = { title: title?.trim(), page: Number(pageIdx) + 1, level };
    const usable = entry.title && entry.page >= 1 && entry.page <= pageCount;
    return usable
      ? [entry, ...flattenOutline(children, pageCount, level + 1)]
      : flattenOutline(children, pageCount, level);
  });
}

/**
 * One opening of a book in react-native-pdf. Its props are made once, because the library reloads
 * the file when any of them changes. `emit` calls one of PdfView's callbacks by name.
 */
export function createNativeSession({ localPath, initialPage, initialZoom, mode, rtl }, emit) {
  const file = new File(Paths.document, localPath);
  const android = Platform.OS === 'android';
  const paged = mode === 'paged';
  let view = null;
  let loaded = false;
  let frame = Dimensions.get('window');

  const pages = createPageKeeper({
    initialPage,
    android,
    setNativePage: (page) => view?.setPage(page),
    onPage: (page) => emit('onPageChange', page),
  });

  const pdfProps = {
    ref(instance) {
      view = instance;
    },
    source: { uri: file.uri },
    page: clampPage(initialPage),
    scale: clampZoom(initialZoom),
    maxScale: MAX_ZOOM,
    spacing: PAGE_GAP,
    fitPolicy: paged ? FIT_WHOLE_PAGE : FIT_WIDTH,
    horizontal: paged,
    enablePaging: paged,
    // Android would reverse a vertical scroll too.
    enableRTL: paged && Boolean(rtl),
    enableDoubleTapZoom: true,
    trustAllCerts: false,
    renderActivityIndicator: () => null,
    onLoadComplete(pageCount, path, size, tree) {
      if (!loaded) emit('onLoad', { pageCount, outline: flattenOutline(tree, pageCount) });
      loaded = true;
      pages.loaded(pageCount);
      // PDFKit gives no word of its drawing, which follows at once.
      if (!android) emit('onShown');
    },
    onPageShown: () => emit('onShown'),
    onPageChanged: pages.reported,
    onScaleChanged: (scale) => emit('onZoomChange', clampZoom(scale)),
    onPageSingleTap(page, x, y) {
      const unit = android ? PixelRatio.get() : 1;
      emit('onTap', { x: x / unit / frame.width, y: y / unit / frame.height });
    },
    onPressPageLink(from, to) {
      if (from !== to) emit('onLinkJump', from);
    },
    onPressLink(url) {
      if (isWebLink(url)) emit('onWebLink', url);
    },
    onError({ message }) {
      if (message.startsWith('Password required')) emit('onError', 'password');
      else emit('onError', file.exists ? 'damaged' : 'missing');
    },
  };

  function onResize({ nativeEvent }) {
    frame = nativeEvent.layout;
    pages.resized();
  }

  return { pdfProps, onResize, onTouch: pages.touched, goToPage: pages.goTo };
}
