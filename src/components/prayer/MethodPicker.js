import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { useTextWidth } from '../../theme/windowShape';
import {
  ASR_SCHOOLS,
  chooseMethod,
  METHOD_IDS,
  METHODS,
  suggestMethod,
} from '../../utils/prayer/methods';
import ChipGroup from '../ChipGroup';
import ChoiceCard from '../ChoiceCard';
import Hint from '../Hint';
import SectionTitle from '../SectionTitle';

const TRADITIONS = ['shia', 'sunni'];
const COLUMN_WIDTH = 130;

function rulesOf(t, method) {
  const { fajr, maghrib, isha, ishaMinutes, ramadanIshaMinutes } = METHODS[method];
  if (maghrib) return t('prayer.rules.shia', { fajr, maghrib, isha });
  if (isha) return t('prayer.rules.sunni', { fajr, isha });
  return t('prayer.rules.minutes', { fajr, ishaMinutes, ramadanIshaMinutes });
}

/** Both traditions' methods side by side, with a suggestion in each for `zone`, and the Asr school. */
export default function MethodPicker({ method, asrSchool, zone, onChange }) {
  const t = useT();
  const flexBasis = useTextWidth(COLUMN_WIDTH);
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={t('prayer.method')} style={styles.columns}>
        {TRADITIONS.map((tradition) => (
          <View key={tradition} style={[styles.stack, styles.column, { flexBasis }]}>
            <Hint>{t(`tradition.${tradition}`)}</Hint>
            {METHOD_IDS.filter((id) => METHODS[id].tradition === tradition).map((id) => (
              <ChoiceCard
                key={id}
                testID={`method-${id}`}
                title={t(`prayer.method.${id}`)}
                detailTone="goldText"
                detail={
                  zone && id === suggestMethod(tradition, zone) ? t('prayer.suggested') : null
                }
                selected={id === method}
                onPress={() => onChange(chooseMethod(id, { method, asrSchool }))}
              />
            ))}
          </View>
        ))}
      </View>
      {method ? (
        <>
          <Hint>{rulesOf(t, method)}</Hint>
          <SectionTitle>{t('prayer.asrSchool')}</SectionTitle>
          <ChipGroup
            fill
            label={t('prayer.asrSchool')}
            options={ASR_SCHOOLS.map((value) => ({
              value,
              label: t(`prayer.asrSchool.${value}`),
              testID: `asr-${value}`,
            }))}
            value={asrSchool}
            onChange={(school) => onChange({ asrSchool: school })}
          />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
