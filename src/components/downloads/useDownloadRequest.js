import { useState } from 'react';
import { useT } from '../../i18n';
import { downloadVolumes } from '../../store/downloads';
import { shortageMessage } from '../books/sizes';

/** Gives `request([{ book, volume }])`, and the `refusal` to show if it was turned down. */
export function useDownloadRequest() {
  const t = useT();
  const [refusal, setRefusal] = useState();

  async function request(wanted) {
    try {
      const shortage = await downloadVolumes(wanted);
      setRefusal(shortage && shortageMessage(t, shortage));
    } catch {
      setRefusal(t('download.error.storage'));
    }
  }

  return { request, refusal };
}
