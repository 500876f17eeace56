import AppText, { scriptOf } from '../AppText';

/** Words from a book in the `language` given, set in their own script and not the interface's. */
export default function BookWords({ language, children, ...textProps }) {
  return (
    <AppText script={scriptOf(children, language)} align="natural" {...textProps}>
      {children}
    </AppText>
  );
}
