import { useT } from '../../i18n';
import { useLocation } from '../../store/location';
import { usePrayerSettings } from '../../store/prayerSettings';
import { useZone } from '../../store/today';
import { placeLabel } from '../../utils/location/place';
import MethodPicker from '../prayer/MethodPicker';
import Step from './Step';

export default function MethodStep() {
  const t = useT();
  const zone = useZone();
  const place = useLocation((state) => state.place);
  const method = usePrayerSettings((state) => state.method);
  const asrSchool = usePrayerSettings((state) => state.asrSchool);
  return (
    <Step title={t('prayer.method')} message={t('prayer.method.why', { place: placeLabel(place) })}>
      <MethodPicker
        method={method}
        asrSchool={asrSchool}
        zone={zone}
        onChange={(changes) => usePrayerSettings.setState(changes)}
      />
    </Step>
  );
}
