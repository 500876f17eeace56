// Where the lines of a `Text` fall. Phones report them in an event, just after the layout.

/** The props of a `Text` whose lines are wanted. */
export const watchLines = (onLines) => ({
  onTextLayout: ({ nativeEvent }) => onLines(nativeEvent.lines),
});

/** The top of the line that holds the character `at`, or undefined until `lines` are reported. */
export function topOfLine({ lines }, at) {
  let end = 0;
  const line = lines?.find((each) => (end += each.text.length) > at) ?? lines?.at(-1);
  return lines && (line?.y ?? 0);
}
