import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { useT } from '../../../i18n';
import { jumpTo, jumpToHit } from '../../../store/reader/jumps';
import { closeOverlay, showDrawerTab } from '../../../store/reader/session';
import { useSearch } from '../../../store/bookSearch';
import { space, TOUCH_TARGET, useColors } from '../../../theme';
import VolumeBookmarks from '../../bookmarks/VolumeBookmarks';
import { useIsRtl } from '../../Direction';
import Pressable from '../../Pressable';
import SearchPanel from '../../search/SearchPanel';
import Tab from '../../Tab';
import { BAR_TEXT } from '../look';
import { useReader, useSession, useSitting } from '../session';
import ContentsPanel from './ContentsPanel';

const TABS = ['contents', 'bookmarks', 'search'];

function DrawerTabs() {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const shownTab = useSitting((state) => state.drawerTab);
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
      {TABS.map((tab) => (
        <Tab
          key={tab}
          testID={`drawer-${tab}`}
          label={t(`reader.tab.${tab}`)}
          selected={tab === shownTab}
          textProps={BAR_TEXT}
          style={styles.tab}
          onPress={() => showDrawerTab(session, tab)}
        />
      ))}
    </View>
  );
}

function DrawerPanel() {
  const session = useSession();
  const tab = useSitting((sitting) => sitting.drawerTab);
  const { book, volume } = useReader((state) => state.stored);
  const index = useReader(useShallow(({ labels, contents }) => ({ labels, contents })));
  if (tab === 'contents') return <ContentsPanel />;
  if (tab === 'search') {
    return (
      <SearchPanel
        book={book}
        volume={volume}
        onJump={(hit) => jumpToHit(session, hit, useSearch.getState().query)}
      />
    );
  }
  return (
    <VolumeBookmarks
      book={book}
      volume={volume}
      index={index}
      onJump={(place) => jumpTo(session, { ...place, isVisit: true })}
    />
  );
}

const SLIDE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };
const SLIDE_DISTANCE = 48;

/** It lies inside the Reader, since Android reloads the document when a screen above it closes. */
export default function ReaderDrawer() {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rtl = useIsRtl();
  const session = useSession();
  const [offset] = useState(() => new Animated.Value(rtl ? SLIDE_DISTANCE : -SLIDE_DISTANCE));

  useEffect(() => {
    const slide = Animated.timing(offset, SLIDE);
    slide.start();
    return () => slide.stop();
  }, [offset]);

  const look = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingStart: rtl ? insets.right : insets.left,
    transform: [{ translateX: offset }],
  };
  return (
    <View
      testID="drawer"
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={t('reader.drawer')}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
      onAccessibilityEscape={() => closeOverlay(session)}
    >
      <Animated.View style={[styles.drawer, look]}>
        <DrawerTabs />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <DrawerPanel />
        </KeyboardAvoidingView>
      </Animated.View>
      <Pressable
        testID="close-drawer"
        role="button"
        aria-label={t('common.close')}
        style={styles.fill}
        onPress={() => closeOverlay(session)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flexShrink: 1, minHeight: TOUCH_TARGET + space.xs, paddingHorizontal: 0 },
  scrim: { flexDirection: 'row' },
  drawer: { width: '82%', maxWidth: 480 },
  fill: { flex: 1 },
});
