import { StyleSheet, Text } from 'react-native';
import { typeStyle } from '../theme/type';
import AppText from './AppText';

const HONORIFIC = /(\ufdfa)/;

/** English from a source. It may hold the Prophet's honorific, which many system fonts lack. */
export default function EnglishText({ children, ...textProps }) {
  return (
    <AppText lang="en" script="latin" tone="muted" align="natural" {...textProps}>
      {children.split(HONORIFIC).map((part, at) =>
        at % 2 === 0 ? (
          part
        ) : (
          <Text key={at} style={styles.honorific}>
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  honorific: { fontFamily: typeStyle('body', 'arabic').fontFamily, fontWeight: '400' },
});
