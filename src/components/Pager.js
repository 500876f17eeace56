import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useIsRtl } from './Direction';

/** Shows one of `pages`, the `current` one, and changes it on a swipe. */
export default function Pager({ pages, current, onChange, renderPage }) {
  const pager = useRef(null);
  const rtl = useIsRtl();
  const position = pages.indexOf(current);
  const [initialPosition] = useState(position);
  const shownPosition = useRef(position);

  useEffect(() => {
    // An animated move would pass over pages that are not drawn.
    if (shownPosition.current !== position) pager.current.setPageWithoutAnimation(position);
  }, [position]);

  function onPageSelected({ nativeEvent }) {
    shownPosition.current = nativeEvent.position;
    onChange(pages[nativeEvent.position]);
  }

  return (
    <PagerView
      ref={pager}
      testID="pager"
      initialPage={initialPosition}
      layoutDirection={rtl ? 'rtl' : 'ltr'}
      keyboardDismissMode="on-drag"
      onPageSelected={onPageSelected}
      style={styles.fill}
    >
      {pages.map((page, at) => (
        <View key={page} collapsable={false} aria-hidden={at !== position}>
          {Math.abs(at - position) <= 1 ? renderPage(page) : null}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
