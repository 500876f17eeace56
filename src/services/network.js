import NetInfo from '@react-native-community/netinfo';
import { watchForeground } from './appState';

// By default the library probes a third party's host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports `{ online, metered }` at once and on each change. Returns a function that stops it. */
export function watchNetwork(onChange) {
  const stops = [
    NetInfo.addEventListener(({ isConnected, type, details }) =>
      onChange({
        online: isConnected !== false,
        metered:
          type === 'cellular' || (type !== 'wifi' && Boolean(details?.isConnectionExpensive)),
      }),
    ),
    // iOS sends no event for a change that happened while the app was in the background.
    watchForeground(() => NetInfo.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}
