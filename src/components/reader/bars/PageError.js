import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useT } from '../../../i18n';
import { space } from '../../../theme';
import Banner from '../../Banner';
import { useReader } from '../session';

export default function PageError() {
  const t = useT();
  const message = useReader(({ pageError }) => pageError && t(pageError.key, pageError.values));

  // Phones do not read out an alert that appears.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Banner testID="page-error" danger message={message} style={styles.error} />
  ) : null;
}

const styles = StyleSheet.create({ error: { marginTop: space.sm, marginHorizontal: space.sm } });
