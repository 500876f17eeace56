import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useT } from '../../../i18n';
import { jumpTo, jumpToTypedPage } from '../../../store/reader/jumps';
import {
  clearPageError,
  countPrinted,
  mayHaveLabels,
  openOverlay,
} from '../../../store/reader/session';
import { showToast } from '../../../store/toast';
import { radius, space, TOUCH_TARGET, useColors } from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Touchable from '../../Touchable';
import useInputLook from '../../useInputLook';
import { BAR_TEXT } from '../look';
import { useCountsPrinted, useReader, useSession } from '../session';

/** Makes the page field count file pages or printed ones. A file with no printed numbers asks for one. */
function PageKindSwitch({ onSwitch }) {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const countsPrinted = useCountsPrinted();

  function toggle() {
    if (!mayHaveLabels(session.getState())) {
      openOverlay(session, 'numbering');
      return;
    }
    countPrinted(session, !countsPrinted);
    onSwitch();
  }

  const tone = countsPrinted ? 'onAccent' : 'accent';
  return (
    <Touchable
      testID="printed-toggle"
      role="switch"
      aria-checked={countsPrinted}
      aria-label={t('reader.countPrinted')}
      style={[styles.kind, { backgroundColor: countsPrinted ? colors.accent : colors.selected }]}
      onPress={toggle}
    >
      <AppText variant="caption" tone={tone} style={styles.label} {...BAR_TEXT}>
        {t(countsPrinted ? 'reader.kind.printed' : 'reader.kind.file')}
      </AppText>
      <Icon name="swap-vertical" size={12} tone={tone} />
    </Touchable>
  );
}

export default function PageField() {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const countsPrinted = useCountsPrinted();
  const isInvalid = useReader((state) => state.pageError !== null);
  const [typed, setTyped] = useState('');
  const [isFocused, setFocused] = useState(false);
  const input = useRef(null);
  const inputLook = useInputLook(typed);

  function edit(text) {
    setTyped(text);
    clearPageError(session);
  }

  async function submit() {
    if (!typed) return;
    const [page, otherPage] = await jumpToTypedPage(session, typed);
    if (!page) return;
    setTyped('');
    input.current?.blur();
    if (otherPage) {
      showToast(t('reader.printedTwice', { page: otherPage }), {
        label: t('reader.goThere'),
        onPress: () => jumpTo(session, { page: otherPage }),
      });
    }
  }

  const borderColor = isFocused ? colors.accent : colors.border;
  const look = {
    backgroundColor: colors.background,
    borderColor: isInvalid ? colors.danger : borderColor,
  };
  return (
    <View style={[styles.field, look]}>
      <PageKindSwitch
        onSwitch={() => {
          edit(typed);
          input.current.focus();
        }}
      />
      <TextInput
        ref={input}
        testID="page-field"
        aria-label={t(countsPrinted ? 'reader.goToPrinted' : 'reader.goToPage')}
        aria-invalid={isInvalid}
        placeholder={t('reader.goTo')}
        {...inputLook}
        inputMode="numeric"
        enterKeyHint="go"
        autoComplete="off"
        disableFullscreenUI
        selectTextOnFocus
        blurOnSubmit={false}
        maxLength={40}
        maxFontSizeMultiplier={BAR_TEXT.maxFontSizeMultiplier}
        value={typed}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChangeText={edit}
        onSubmitEditing={submit}
        style={[inputLook.style, styles.input]}
      />
      {/* A number pad on iOS has no Enter key. */}
      {typed ? (
        <IconButton
          testID="page-go"
          icon="arrow-forward-circle"
          size={28}
          tone="accent"
          label={t('reader.go')}
          onPress={submit}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  kind: {
    height: TOUCH_TARGET,
    maxWidth: '50%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingStart: space.sm,
    paddingEnd: space.xs,
    borderTopStartRadius: radius.pill,
    borderBottomStartRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    width: 0,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontSize: 16,
    textAlign: 'center',
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
