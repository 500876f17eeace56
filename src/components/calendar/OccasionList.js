import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { formatOccasionDate } from '../../utils/hijri/format';
import { formatCivilDate } from '../../utils/time/format';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import { KINDS } from './kinds';

/** The occasions of `days`, each with both of its dates. */
export default function OccasionList({ title, days, testID, onOpenDay }) {
  const t = useT();
  const rows = days.flatMap(({ civilDate, hijriDate, occasions }) =>
    occasions.map((occasion) => (
      <ListRow
        key={`${civilDate} ${occasion.id}`}
        title={t(`occasion.${occasion.id}`)}
        detail={[
          formatCivilDate(t, civilDate),
          formatOccasionDate(t, { ...occasion, hijriDay: hijriDate.day }),
        ].join('\n')}
        end={<Icon name={KINDS[occasion.kind].icon} size={20} tone={KINDS[occasion.kind].tone} />}
        onPress={() => onOpenDay(civilDate)}
      />
    )),
  );
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card flush testID={testID} style={styles.card}>
        {rows}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
