import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { radius, space, useColors } from '../../theme';
import { formatOccasionDate } from '../../utils/hijri/format';
import { otherDatesOf } from '../../utils/hijri/month';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Ornament from '../Ornament';
import { KINDS } from './kinds';

/** An occasion on the Hijri `day` where it falls this year, with the other dates given for it. */
export default function OccasionCard({ occasion, day }) {
  const t = useT();
  const colors = useColors();
  const { icon, tone } = KINDS[occasion.kind];
  const notes = [
    ...(occasion.isNight ? [t('calendar.nightBefore')] : []),
    ...(occasion.hijriDay > day ? [t('calendar.shortMonth', { day })] : []),
    ...otherDatesOf(occasion).map((other) =>
      t('calendar.otherDate', { date: formatOccasionDate(t, other) }),
    ),
  ];
  return (
    <Card testID={`occasion-${occasion.id}`} style={styles.card}>
      <View style={[styles.emblem, { backgroundColor: colors.background }]}>
        <Icon name={icon} size={26} tone={tone} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {t(`occasion.${occasion.id}`)}
      </AppText>
      <AppText tone="muted" align="center">
        {formatOccasionDate(t, occasion)}
      </AppText>
      {notes.length > 0 ? <Ornament /> : null}
      {notes.map((note) => (
        <AppText key={note} variant="detail" tone="muted" align="center">
          {note}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  emblem: { alignSelf: 'center', padding: space.md, borderRadius: radius.pill },
});
