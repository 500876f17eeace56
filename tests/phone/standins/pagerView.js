import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// As react-native-pager-view does, it mounts every child and reports a page that code selects.
export default function PagerView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    setPageWithoutAnimation: (position) => props.onPageSelected({ nativeEvent: { position } }),
  }));
  return <View {...props} />;
}
