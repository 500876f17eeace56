import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { searchCities } from '../../services/cities';
import { useSettings } from '../../store/settings';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { looksLikeCoordinates } from '../../utils/location/parseCoordinates';
import { MAX_CITY_QUERY_LENGTH, placeLabel } from '../../utils/location/place';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Hint from '../Hint';
import ListRow from '../ListRow';
import Loading from '../Loading';
import SearchField from '../SearchField';

const FIELD_WIDTH = 150;

/** Searches only on request, so that nothing is sent while the user types. */
export default function CitySearch({ onChoose }) {
  const t = useT();
  const accepted = useSettings((state) => state.onlineCitySearchAccepted);
  const [typed, setTyped] = useState('');
  const [{ phase, places = [] }, setSearch] = useState({ phase: 'idle' });
  const flexBasis = useTextWidth(FIELD_WIDTH);
  const request = useRef(null);
  const query = typed.trim();

  useEffect(() => () => request.current?.abort(), []);

  async function send() {
    request.current?.abort();
    const { signal } = (request.current = new AbortController());
    setSearch({ phase: 'searching' });
    const outcome = await searchCities(query, signal).then(
      (found) => ({ phase: found.length > 0 ? 'found' : 'none', places: found }),
      () => ({ phase: 'failed' }),
    );
    if (!signal.aborted) setSearch(outcome);
  }

  function submit() {
    if (!query) return;
    if (looksLikeCoordinates(query)) setSearch({ phase: 'coordinates' });
    else if (accepted) send();
    else setSearch({ phase: 'notice' });
  }

  function accept() {
    useSettings.setState({ onlineCitySearchAccepted: true });
    send();
  }

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          testID="city-search"
          label={t('location.city')}
          maxLength={MAX_CITY_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          style={[styles.field, { flexBasis }]}
        />
        <Button kind="secondary" label={t('location.search')} disabled={!query} onPress={submit} />
      </View>
      {phase === 'searching' ? <Loading /> : null}
      {phase === 'none' ? <Hint role="status">{t('location.search.none')}</Hint> : null}
      {phase === 'coordinates' ? <Banner message={t('location.search.coordinates')} /> : null}
      {phase === 'failed' ? (
        <Banner
          danger
          message={t('location.search.failed')}
          action={{ label: t('common.retry'), onPress: submit }}
        />
      ) : null}
      {phase === 'found' ? (
        <Card flush>
          {places.map((place, index) => (
            <ListRow
              key={index}
              title={placeLabel(place)}
              detail={place.name.split(', ').slice(1).join(', ')}
              onPress={() => onChoose(place)}
            />
          ))}
        </Card>
      ) : null}
      {phase === 'notice' ? (
        <ConfirmDialog
          title={t('location.notice.title')}
          message={t('location.notice.message')}
          confirmLabel={t('location.notice.accept')}
          onConfirm={accept}
          onClose={() => setSearch({ phase: 'idle' })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
