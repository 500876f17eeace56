import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { useT } from '../i18n';

export default function FailureScreen({ messageKey, onRetry, onBack }) {
  const t = useT();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        message={t(messageKey)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {onBack ? <Button label={t('common.back')} onPress={onBack} /> : null}
    </Screen>
  );
}
