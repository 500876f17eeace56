import { useT } from '../../i18n';
import { cancelDownloads } from '../../store/downloads';
import IconButton from '../IconButton';

export default function CancelButton({ id, name, testID }) {
  const t = useT();
  return (
    <IconButton
      testID={testID}
      icon="close-outline"
      tone="muted"
      label={t('download.named', { action: t('common.cancel'), name })}
      onPress={() => cancelDownloads([id])}
    />
  );
}
