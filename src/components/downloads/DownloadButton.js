import { useT } from '../../i18n';
import { useNetwork } from '../../store/network';
import Button from '../Button';

/** A `Button` that starts downloads. With no network it is disabled, and says why. */
export default function DownloadButton({ offlineStyle, ...buttonProps }) {
  const t = useT();
  const online = useNetwork((state) => state.online);
  if (online) return <Button {...buttonProps} />;
  return (
    <Button
      disabled
      testID={buttonProps.testID}
      kind="secondary"
      label={t('download.offline')}
      style={[buttonProps.style, offlineStyle]}
    />
  );
}
