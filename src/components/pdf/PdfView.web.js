import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Paper from './Paper';
import Trim from './Trim';
import { usePageEvents } from './usePageEvents';
import { createViewer } from './web/viewer';

/** The browser's twin of PdfView. Pages move and draw outside React, in `createViewer`. */
export default function PdfView({ ref, paper, ...props }) {
  const { emit, isOpening } = usePageEvents(props);
  const [opening] = useState(props);
  const surface = useRef(null);
  const viewer = useRef(null);

  useLayoutEffect(() => {
    viewer.current = createViewer(surface.current, opening, emit);
    return viewer.current.close;
  }, [opening, emit]);
  useImperativeHandle(ref, () => ({ goToPage: (page) => viewer.current.goToPage(page) }), []);

  return (
    <Paper paper={paper} opening={isOpening}>
      <Trim {...props}>
        <View ref={surface} style={styles.surface} />
      </Trim>
    </Paper>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', touchAction: 'none', userSelect: 'none' },
});
