import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createGestureKeeper } from './gestureKeeper';
import { clampPage, clampZoom, MAX_ZOOM, PAGE_GAP } from '../limits';
import { isWebLink } from '../links';
import { flattenOutline } from './outline';
import { createPageKeeper } from './pageKeeper';
import { createZoomKeeper } from './zoomKeeper';

const FIT_WIDTH = 0;
const FIT_WHOLE_PAGE = 2;

/**
 * One opening of a book in react-native-pdf. Its props are made once, because the library reloads
 * the file when any of them changes. `emit` calls one of PdfView's callbacks by name.
 */
export function createNativeSession({ localPath, initialPage, initialZoom, mode, rtl }, emit) {
  const file = new File(Paths.document, localPath);
  const android = Platform.OS === 'android';
  const paged = mode === 'paged';
  // Android would reverse a vertical scroll too.
  const turnsLeft = paged && Boolean(rtl);
  let view = null;
  let loaded = false;

  const gestures = createGestureKeeper({ android, onTap: () => emit('onTap') });
  const pages = createPageKeeper({
    initialPage,
    android,
    reversed: turnsLeft && android,
    setNativePage: (page) => view?.setPage(page),
    onPage: (page) => emit('onPageChange', page),
    onLinkJump: (from) => emit('onLinkJump', from),
  });
  const zoom = createZoomKeeper({
    initialZoom,
    relative: android,
    onZoom: (value) => emit('onZoomChange', value),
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
    enableRTL: turnsLeft,
    enableDoubleTapZoom: true,
    trustAllCerts: false,
    renderActivityIndicator: () => null,
    onLoadComplete(pageCount, path, size, tree) {
      if (!loaded) emit('onLoad', { pageCount, outline: flattenOutline(tree, pageCount) });
      loaded = true;
      gestures.forget();
      pages.loaded(pageCount);
    },
    onPageChanged(page) {
      if (gestures.isLinkJump(pages.distanceTo(page))) {
        gestures.followedLink();
        pages.linked(page);
      } else {
        pages.reported(page);
      }
    },
    onScaleChanged: (scale) => zoom.reported(scale, { byReader: gestures.isZooming() }),
    onPageSingleTap: gestures.tapped,
    onPressLink(url) {
      gestures.followedLink();
      if (isWebLink(url)) emit('onWebLink', url);
    },
    onError({ message }) {
      if (message.startsWith('Password required')) emit('onError', 'password');
      else emit('onError', file.exists ? 'damaged' : 'missing');
    },
  };

  const frameProps = {
    onLayout() {
      gestures.forget();
      pages.resized();
    },
    onTouchStart({ nativeEvent }) {
      gestures.start(nativeEvent);
      pages.touched();
    },
    onTouchMove: ({ nativeEvent }) => gestures.move(nativeEvent),
    onTouchCancel: gestures.cancel,
  };

  function goToPage(page) {
    gestures.forget();
    pages.goTo(page);
  }

  return { pdfProps, frameProps, goToPage };
}
