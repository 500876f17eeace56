import { useT } from '../../i18n';
import { AlertScheduler } from '../../services/alertScheduler';
import { uses24HourClock } from '../../services/clock';
import { useAlerts } from '../../store/alerts';
import { useZone } from '../../store/today';
import { formatCivilDate, formatClock } from '../../utils/time/format';
import { civilDateIn } from '../../utils/time/zone';
import Button from '../Button';
import ControlRow from '../ControlRow';
import ListRow from '../ListRow';
import { useAlertRemedy } from './useAlertRemedy';

function reachOf(t, lastAt, zone) {
  if (!lastAt) return t('alerts.none');
  if (AlertScheduler.needsOpenApp) return t('alerts.whileOpen');
  return t('alerts.reach', {
    date: formatCivilDate(t, civilDateIn(lastAt, zone)),
    time: formatClock(lastAt, zone, uses24HourClock()),
  });
}

/** A row for a flush card: whether alerts are allowed, and how far ahead they reach. */
export default function AlertStatusRow() {
  const t = useT();
  const zone = useZone();
  const remedy = useAlertRemedy();
  const lastAt = useAlerts((state) => state.pending.at(-1)?.at);
  return remedy ? (
    <ControlRow testID="alert-status" icon="notifications-off-outline" title={remedy.message}>
      <Button kind="secondary" {...remedy.action} />
    </ControlRow>
  ) : (
    <ListRow
      testID="alert-status"
      icon="notifications-outline"
      title={t('alerts.allowed')}
      detail={reachOf(t, lastAt, zone)}
    />
  );
}
