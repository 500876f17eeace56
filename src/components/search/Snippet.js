import { Text } from 'react-native';
import { palettes, useColors } from '../../theme';
import AppText, { scriptOf } from '../AppText';

/** A result's wording with the match marked. `language` is the book's. */
export default function Snippet({ result: { before, match, after }, language, ...textProps }) {
  const colors = useColors();
  const marked = { color: palettes.light.text, backgroundColor: colors.gold };
  return (
    <AppText script={scriptOf(before + match + after, language)} align="natural" {...textProps}>
      {before}
      <Text testID="search-match" style={marked}>
        {match}
      </Text>
      {after}
    </AppText>
  );
}
