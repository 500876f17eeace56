import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { PAGE_SURROUND } from '../../theme/papers';
import { createNativeSession } from './native/session';
import Paper from './Paper';
import Trim from './Trim';
import { usePageEvents } from './usePageEvents';

/**
 * Shows a stored PDF. `localPath`, `initialPage`, `initialZoom`, `mode` and `rtl` are read once;
 * remount it by `key` to change them. docs/page-view.md describes the interface of both twins.
 */
export default function PdfView({ ref, paper, ...props }) {
  const { emit, isOpening } = usePageEvents(props);
  const [{ pdfProps, onResize, onTouch, goToPage }] = useState(() =>
    createNativeSession(props, emit),
  );
  useImperativeHandle(ref, () => ({ goToPage }), [goToPage]);
  return (
    <Paper paper={paper} opening={isOpening} onTouchStart={onTouch}>
      <Trim {...props} onLayout={onResize}>
        <Pdf {...pdfProps} style={styles.pdf} />
      </Trim>
    </Paper>
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: PAGE_SURROUND } });
