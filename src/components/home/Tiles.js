import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useT } from '../../i18n';
import { column, radius, space, useColors } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

const TILES = {
  Library: 'library-outline',
  Quran: 'book-outline',
  Qibla: 'compass-outline',
  Duas: 'hand-left-outline',
  Tasbih: 'repeat-outline',
  Calendar: 'calendar-outline',
};
/** The narrowest window that fits all the names in one row, at the usual text size. */
const ONE_ROW_WIDTH = 350;

export default function Tiles() {
  const t = useT();
  const colors = useColors();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const room = useWindowShape().isSplit ? Math.min(width, column.maxWidth) / 2 : width;
  const flexBasis = room / fontScale >= ONE_ROW_WIDTH ? '16%' : '33%';
  return (
    <Card style={styles.tiles}>
      {Object.entries(TILES).map(([route, icon]) => (
        <Touchable
          key={route}
          testID={`tile-${route.toLowerCase()}`}
          style={[styles.tile, { flexBasis }]}
          onPress={() => navigation.navigate(route)}
        >
          <View style={[styles.disc, { backgroundColor: colors.selected }]}>
            <Icon name={icon} tone="accent" />
          </View>
          <AppText variant="caption" align="center">
            {t(`home.tile.${route.toLowerCase()}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  tile: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
