import { Text } from 'react-native';
import { palettes, useColors } from '../../theme';
import AppText, { scriptOf } from '../AppText';

/** A passage's wording with the matching `parts` marked. `language` is the book's. */
export default function Snippet({ parts = [], language, ...textProps }) {
  const colors = useColors();
  const marked = { color: palettes.light.text, backgroundColor: colors.gold };
  const script = scriptOf(parts.map(({ text }) => text).join(''), language);
  return (
    <AppText script={script} align="natural" {...textProps}>
      {parts.map(({ text, isMatch }, at) =>
        isMatch ? (
          <Text key={at} testID="search-match" style={marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
