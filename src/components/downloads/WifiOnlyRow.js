import { useT } from '../../i18n';
import { useDownloadSettings } from '../../store/downloads';
import SwitchRow from '../SwitchRow';

/** A row for a flush card. */
export default function WifiOnlyRow() {
  const t = useT();
  const value = useDownloadSettings((settings) => settings.wifiOnly);
  return (
    <SwitchRow
      testID="wifi-only"
      icon="wifi-outline"
      title={t('download.wifiOnly')}
      detail={t('download.wifiOnlyDetail')}
      value={value}
      onChange={(wifiOnly) => useDownloadSettings.setState({ wifiOnly })}
    />
  );
}
