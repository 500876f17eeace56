import { beginTouch, endTouch } from './guard';

// It only listens: a view that took the touch would stop scrolling and zooming on Android.
const ROOT_PROPS = {
  onTouchStartCapture: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    beginTouch(pageX, pageY, timestamp),
  onTouchEndCapture: ({ nativeEvent }) => endTouch(nativeEvent.timestamp),
};

/** Tells the guard of each touch, in dialogs too. Gives props for the app's root view. */
export default function useTouches() {
  return ROOT_PROPS;
}
