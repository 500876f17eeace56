import { createContext, use } from 'react';
import { Platform, View } from 'react-native';

const RtlContext = createContext(false);

export const useIsRtl = () => use(RtlContext);

/** A view whose rows and start and end edges run in the given direction, whatever the device's. */
export default function Direction({ rtl, style, ...viewProps }) {
  const direction = rtl ? 'rtl' : 'ltr';
  return (
    <RtlContext value={rtl}>
      {Platform.OS === 'web' ? (
        <View dir={direction} style={style} {...viewProps} />
      ) : (
        <View style={[{ direction }, style]} {...viewProps} />
      )}
    </RtlContext>
  );
}
