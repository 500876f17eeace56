import { useT } from '../../i18n';
import { addOwnPdfs } from '../../store/ownPdfs';
import { showToast } from '../../store/toast';
import useOpenReader from '../books/useOpenReader';
import Button from '../Button';

/** Takes PDFs from the system's picker, and opens the first. Its props go to the `Button`. */
export default function AddPdfButton(buttonProps) {
  const t = useT();
  const openReader = useOpenReader({ isAside: true });

  async function add() {
    const first = await addOwnPdfs();
    if (!first) return;
    openReader(first.volumeId);
    if (!first.isNew) showToast(t('own.alreadyAdded'));
  }

  return <Button kind="secondary" icon="add" label={t('own.add')} onPress={add} {...buttonProps} />;
}
