import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '../../i18n';
import { space, useColors } from '../../theme';
import { joinFacts } from '../../utils/text/facts';
import Card from '../Card';
import ListRow from '../ListRow';
import FavoriteStar from './FavoriteStar';

/** A card of duas. Each row opens its dua, and has its star. */
export default function DuaList({ duas }) {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigation();
  const { border } = useColors();
  const detailOf = ({ tradition, urdu }) =>
    joinFacts([t(`tradition.${tradition}`), t(`duas.languages.${urdu}`)]);
  return (
    <Card flush>
      {duas.map((dua, at) => (
        <View key={dua.id} style={[styles.row, at > 0 && styles.ruled, { borderColor: border }]}>
          <ListRow
            testID={`dua-${dua.id}`}
            title={dua.title[language]}
            detail={detailOf(dua)}
            end={false}
            style={styles.link}
            onPress={() => navigation.navigate('DuaReader', { duaId: dua.id })}
          />
          <FavoriteStar dua={dua} testID={`star-${dua.id}`} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  link: { flex: 1, paddingEnd: 0, paddingVertical: space.md },
});
