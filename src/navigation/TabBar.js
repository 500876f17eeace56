import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { buildBookmarksAhead } from './ahead';

export default function TabBar(props) {
  const { navigation } = props;
  useFocusEffect(useCallback(() => buildBookmarksAhead(navigation), [navigation]));
  return (
    <View role="navigation">
      <BottomTabBar {...props} />
    </View>
  );
}
