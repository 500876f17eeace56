import { StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { formatOccasionDate } from '../../utils/hijri/format';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import { KINDS } from './kinds';

export default function MonthOccasions({ days, onOpenDay }) {
  const t = useT();
  const rows = days.flatMap(({ civilDate, hijriDate, occasions }) =>
    occasions.map((occasion) => (
      <ListRow
        key={`${civilDate} ${occasion.id}`}
        title={t(`occasion.${occasion.id}`)}
        detail={formatOccasionDate(t, { ...occasion, hijriDay: hijriDate.day })}
        end={<Icon name={KINDS[occasion.kind].icon} size={20} tone={KINDS[occasion.kind].tone} />}
        onPress={() => onOpenDay(civilDate)}
      />
    )),
  );
  return (
    <>
      <SectionTitle>{t('calendar.occasions')}</SectionTitle>
      <Card flush style={styles.card}>
        {rows}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
