import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { deviceZone } from '../../services/clock';
import { zoneMap } from '../../services/cities';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import { AXES } from '../../utils/location/coordinates';
import {
  MAX_COORDINATE_LENGTH,
  parseCoordinates,
  splitPair,
} from '../../utils/location/parseCoordinates';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import TextField from '../TextField';
import ZoneDialog from './ZoneDialog';

const EXAMPLES = { lat: '24.86', lon: '67.00' };
const FIELD_WIDTH = 110;
/** The keypads that have both a minus and a point. */
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** `typed` is `{ lat, lon }`, as text. `onSubmit` gets the point and its time zone. */
export default function CoordinatesForm({ typed, onChange, onSubmit }) {
  const t = useT();
  const [showsErrors, setShowsErrors] = useState(false);
  const [choice, setChoice] = useState({ insteadOf: '' });
  const [isChoosingZone, setChoosingZone] = useState(false);
  const flexBasis = useTextWidth(FIELD_WIDTH);
  const lonField = useRef(null);
  const { point, errors } = parseCoordinates(typed);
  const proposedZone = point && zoneMap().proposeZone(point, deviceZone());
  // A chosen zone corrects one proposal. Coordinates that get another proposal are elsewhere.
  const zone = choice.insteadOf === proposedZone ? choice.zone : proposedZone;

  function change(axis, text) {
    // Half of a pair that is being typed must stay in its field.
    const isPasted = Math.abs(text.length - typed[axis].length) > 1;
    onChange((isPasted && splitPair(text)) || { ...typed, [axis]: text });
  }

  const submit = () => (point ? onSubmit(point, zone) : setShowsErrors(true));

  const enter = (axis) => (axis === 'lat' && !typed.lon ? lonField.current.focus() : submit());

  const errorOf = (axis) =>
    showsErrors && errors?.[axis]
      ? t(`location.error.${errors[axis]}`, { limit: AXES[axis].limit, example: EXAMPLES[axis] })
      : null;

  return (
    <Card style={styles.form}>
      <View style={styles.fields}>
        {Object.keys(AXES).map((axis) => (
          <TextField
            key={axis}
            ref={axis === 'lon' ? lonField : undefined}
            testID={`${axis}-field`}
            label={t(`location.${axis}`)}
            hint={t(`location.${axis}.hint`)}
            error={errorOf(axis)}
            keyboardType={KEYPAD}
            autoCorrect={false}
            maxLength={MAX_COORDINATE_LENGTH}
            value={typed[axis]}
            onChangeText={(text) => change(axis, text)}
            blurOnSubmit={axis === 'lon'}
            onSubmitEditing={() => enter(axis)}
            style={[styles.field, { flexBasis }]}
          />
        ))}
      </View>
      {point ? (
        <ListRow
          testID="zone"
          icon="time-outline"
          title={zone}
          detail={t('location.zone.change')}
          style={styles.zone}
          onPress={() => setChoosingZone(true)}
        />
      ) : null}
      <Button testID="save-coordinates" label={t('location.useCoordinates')} onPress={submit} />
      {isChoosingZone ? (
        <ZoneDialog
          suggestions={[zone, proposedZone, deviceZone()]}
          onChoose={(chosen) => setChoice({ zone: chosen, insteadOf: proposedZone })}
          onClose={() => setChoosingZone(false)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
  zone: { paddingHorizontal: 0, paddingVertical: 0 },
});
