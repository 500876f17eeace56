import NetInfo from '@react-native-community/netinfo';

// By default the library probes a third party's host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports `{ online, metered }` at once and on each change. Returns a function that stops it. */
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected, type, details }) =>
    onChange({
      online: isConnected !== false,
      metered: type === 'cellular' || (type !== 'wifi' && Boolean(details?.isConnectionExpensive)),
    }),
  );
