import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { zoneNames } from '../../services/places';
import { normalize } from '../../utils/text/normalize';
import { formatZoneOffset } from '../../utils/time/format';
import { isKnownZone, olderNameOf } from '../../utils/time/zone';
import Dialog from '../Dialog';
import Hint from '../Hint';
import ListRow from '../ListRow';
import SearchField from '../SearchField';

const MAX_SHOWN = 8;

const fold = (text) => normalize(text).replace(/[\s_]/g, '');

function zonesMatching(typed) {
  const query = fold(typed);
  return zoneNames()
    .filter((zone) => fold(`${zone}|${olderNameOf(zone) ?? ''}`).includes(query))
    .slice(0, MAX_SHOWN)
    .filter(isKnownZone);
}

/** Chooses a time zone by name. `suggestions` show until something is typed. */
export default function ZoneDialog({ suggestions, onChoose, onClose }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [now] = useState(Date.now);
  const zones = typed.trim() ? zonesMatching(typed) : [...new Set(suggestions)];
  return (
    <Dialog
      title={t('location.zone')}
      actions={[{ label: t('common.cancel'), kind: 'plain', onPress: onClose }]}
      onClose={onClose}
    >
      <SearchField label={t('location.zone.search')} value={typed} onChangeText={setTyped} />
      {zones.length === 0 ? <Hint role="status">{t('location.zone.none')}</Hint> : null}
      <View>
        {zones.map((zone) => (
          <ListRow
            key={zone}
            title={zone}
            detail={formatZoneOffset(now, zone)}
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
