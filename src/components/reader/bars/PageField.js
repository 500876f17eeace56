import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useT } from '../../../i18n';
import { jumpTo } from '../../../store/reader/jumps';
import {
  countingAmong,
  countingsOf,
  jumpToTyped,
  seriesCounted,
} from '../../../store/reader/pageField';
import { clearPageError, countBy, mayHaveLabels, openOverlay } from '../../../store/reader/session';
import { showToast } from '../../../store/toast';
import { radius, space, TOUCH_TARGET, useColors } from '../../../theme';
import { NAMED_SERIES } from '../../../utils/reader/anchors';
import AppText from '../../AppText';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Touchable from '../../Touchable';
import useInputLook from '../../useInputLook';
import { BAR_TEXT } from '../look';
import { useReader, useSession, useSitting, useWholeBook } from '../session';

/** What the field counts now, with its `name` and what the field is `called`, and what it counts `next`. */
function useCounting() {
  const t = useT();
  const book = useWholeBook();
  const countings = countingsOf(book, useReader(mayHaveLabels));
  const counting = countingAmong(
    countings,
    useSitting((sitting) => sitting.counting),
  );
  const next = countings[(countings.indexOf(counting) + 1) % countings.length];
  const series = seriesCounted(counting);
  if (series === undefined) {
    return {
      counting,
      next,
      name: t(`reader.count.${counting}`),
      called: t(`reader.goTo.${counting}`),
    };
  }
  const unnamed = book.category === 'hadith' ? 'hadith' : 'number';
  const name = t(`reader.count.${NAMED_SERIES.includes(series) ? series : unnamed}`);
  return { counting, next, name, called: t('reader.goTo.number', { name }) };
}

/**
 * Steps through what the field can count. A scan with nothing else to count asks for a printed
 * number. A text without one follows no printed edition, so it has no switch.
 */
function CountingSwitch({ onSwitch }) {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const { counting, next, name } = useCounting();
  const hasText = useReader((state) => state.hasText);
  if (next === counting && hasText) return null;

  function toggle() {
    if (next === counting) {
      openOverlay(session, 'numbering');
      return;
    }
    countBy(session, next);
    onSwitch();
  }

  const isOn = counting !== 'page';
  const tone = isOn ? 'onAccent' : 'accent';
  return (
    <Touchable
      testID="printed-toggle"
      aria-label={t('reader.count.change', { name })}
      style={[styles.kind, { backgroundColor: isOn ? colors.accent : colors.selected }]}
      onPress={toggle}
    >
      <AppText variant="caption" tone={tone} style={styles.label} {...BAR_TEXT}>
        {name}
      </AppText>
      <Icon name="swap-vertical" size={12} tone={tone} />
    </Touchable>
  );
}

export default function PageField() {
  const t = useT();
  const colors = useColors();
  const session = useSession();
  const { called } = useCounting();
  const isInvalid = useReader((state) => state.pageError !== null && !state.pageError.missing);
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
    const went = await jumpToTyped(session, typed);
    if (!went) return;
    setTyped('');
    input.current?.blur();
    if (went.twin) {
      showToast(t('reader.printedTwice', { page: went.twin }), {
        label: t('reader.goThere'),
        onPress: () => jumpTo(session, { page: went.twin }),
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
      <CountingSwitch
        onSwitch={() => {
          edit(typed);
          input.current.focus();
        }}
      />
      <TextInput
        ref={input}
        testID="page-field"
        aria-label={called}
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
