import { useT } from '../../i18n';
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
      <Card flush>{rows}</Card>
    </>
  );
}
