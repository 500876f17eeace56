import { useT } from '../i18n';
import EmptyState from './EmptyState';
import Loading from './Loading';

/** Stands in for what `useContent` has not loaded. */
export default function PendingContent({ retry }) {
  const t = useT();
  if (!retry) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={t('texts.loadFailed')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
