import { useState } from 'react';
import { useT } from '../../i18n';
import { downloadVolumes } from '../../store/downloads';
import { formatSize } from './wording';

/** Gives `request(volumeIds)`, and the `refusal` to show if the latest request was turned down. */
export function useDownloadRequest() {
  const t = useT();
  const [refusal, setRefusal] = useState();

  async function request(volumeIds) {
    try {
      const shortage = await downloadVolumes(volumeIds);
      setRefusal(
        shortage &&
          t('download.noSpace', {
            needed: formatSize(t, shortage.neededBytes),
            free: formatSize(t, shortage.freeBytes),
          }),
      );
    } catch {
      setRefusal(t('download.error.storage'));
    }
  }

  return { request, refusal };
}
