import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { zoneNames } from '../../services/cities';
import { createZoneSearch } from '../../utils/location/zoneSearch';
import { joinFacts } from '../../utils/text/facts';
import { formatZoneOffset } from '../../utils/time/format';
import Dialog from '../Dialog';
import Hint from '../Hint';
import ListRow from '../ListRow';
import SearchField from '../SearchField';

/** Chooses a time zone by its name or a place in it. `suggestions` show until something is typed. */
export default function ZoneDialog({ suggestions, onChoose, onClose }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [now] = useState(Date.now);
  const [search] = useState(() => createZoneSearch(zoneNames()));
  const zones = typed.trim() ? search(typed) : [...new Set(suggestions)].map((zone) => ({ zone }));
  return (
    <Dialog
      title={t('location.zone')}
      actions={[{ label: t('common.cancel'), kind: 'plain', onPress: onClose }]}
      onClose={onClose}
    >
      <SearchField label={t('location.zone.search')} value={typed} onChangeText={setTyped} />
      {zones.length === 0 ? <Hint role="status">{t('location.zone.none')}</Hint> : null}
      <View>
        {zones.map(({ zone, place }) => (
          <ListRow
            key={zone}
            title={zone}
            detail={joinFacts([formatZoneOffset(now, zone), place])}
            style={styles.row}
            onPress={() => {
              onChoose(zone);
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
