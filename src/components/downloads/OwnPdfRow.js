import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { editOwnPdf } from '../../store/ownPdfs';
import { useShelf } from '../../store/shelf';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { cleanTitle, DIRECTION_LANGUAGES, MAX_TITLE_LENGTH } from '../../utils/library/ownPdfs';
import { joinFacts } from '../../utils/text/facts';
import AppText from '../AppText';
import Banner from '../Banner';
import { formatSize } from '../books/sizes';
import Card from '../Card';
import ChipGroup from '../ChipGroup';
import FormDialog from '../FormDialog';
import IconButton from '../IconButton';
import TextField from '../TextField';
import AddPdfButton from './AddPdfButton';
import DeleteButton from './DeleteButton';
import { ReadButton } from './VolumeActions';

const TEXT_WIDTH = 110;

function EditDialog({ book, onClose }) {
  const t = useT();
  const [typed, setTyped] = useState(book.title);
  const [language, setLanguage] = useState(book.language);
  const [problem, setProblem] = useState(null);

  function save() {
    const title = cleanTitle(typed);
    if (!title) setProblem('untitled');
    else editOwnPdf(book.id, { title, language }).then(onClose, () => setProblem('unsaved'));
  }

  return (
    <FormDialog
      title={t('own.edit')}
      edited={typed !== book.title || language !== book.language}
      save={{ testID: 'own-save', onPress: save }}
      onClose={onClose}
    >
      <TextField
        testID="own-title"
        label={t('own.title')}
        error={problem === 'untitled' && t('own.untitled')}
        maxLength={MAX_TITLE_LENGTH}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={save}
      />
      <View style={styles.field}>
        <AppText variant="label">{t('own.direction')}</AppText>
        <ChipGroup
          fill
          label={t('own.direction')}
          options={Object.entries(DIRECTION_LANGUAGES).map(([direction, value]) => ({
            value,
            label: t(`own.direction.${direction}`),
            testID: `direction-${direction}`,
          }))}
          value={language}
          onChange={setLanguage}
        />
      </View>
      {problem === 'unsaved' ? <Banner danger message={t('storage.saveFailed')} /> : null}
    </FormDialog>
  );
}

function Actions({ entry: { book, volume }, testIdOf }) {
  const t = useT();
  const [isEditing, setEditing] = useState(false);
  const named = (action) => t('download.named', { action, name: book.title });
  return (
    <>
      <ReadButton
        testID={testIdOf('read')}
        id={volume.id}
        name={book.title}
        style={styles.button}
      />
      <IconButton
        testID={testIdOf('edit')}
        icon="create-outline"
        size={20}
        tone="muted"
        label={named(t('own.edit'))}
        onPress={() => setEditing(true)}
      />
      <DeleteButton
        testID={testIdOf('delete')}
        volumeIds={[volume.id]}
        name={book.title}
        bytes={volume.sizeBytes}
        messageKey="own.deleteMessage"
      />
      {isEditing ? <EditDialog book={book} onClose={() => setEditing(false)} /> : null}
    </>
  );
}

/** A PDF of the user's own, under its title if `isTitled`. Only they can bring back one that is gone. */
export default function OwnPdfRow({ book, volume, isTitled }) {
  const t = useT();
  const entry = useShelf((shelf) => shelf[volume.id]);
  const flexBasis = useTextWidth(TEXT_WIDTH);
  const isFocused = useIsFocused();
  const testIdOf = (part) => (isFocused ? `${part}-${volume.id}` : undefined);
  const { sizeBytes, pageCount } = entry?.volume ?? volume;
  return (
    <Card testID={testIdOf('volume')} style={[styles.card, isTitled && styles.apart]}>
      {isTitled ? <AppText variant="row">{book.title}</AppText> : null}
      <View style={styles.line}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant="detail" tone="muted">
            {joinFacts([
              formatSize(t, sizeBytes),
              pageCount > 0 && t('book.pages', { count: pageCount }),
            ])}
          </AppText>
          <AppText testID={testIdOf('status')} variant="caption" tone={entry ? 'accent' : 'muted'}>
            {t(entry ? 'own.yours' : 'own.absent')}
          </AppText>
        </View>
        <View style={styles.actions}>
          {entry ? (
            <Actions entry={entry} testIdOf={testIdOf} />
          ) : (
            <AddPdfButton testID={testIdOf('add')} label={t('own.addAgain')} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingStart: space.lg, gap: space.xs },
  // It is no volume of the book above it.
  apart: { marginTop: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  button: { flexShrink: 1, paddingHorizontal: space.md, marginEnd: space.xs },
  field: { gap: space.xs },
});
