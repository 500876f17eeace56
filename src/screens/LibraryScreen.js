import Finder from '../components/find/Finder';
import { useT } from '../i18n';

export default function LibraryScreen() {
  const t = useT();
  return <Finder isTab title={t('tab.library')} />;
}
