import { useT } from '../../i18n';
import { askForAlerts, openAlertSettings, rebuildAlerts, useAlertStatus } from '../../store/alerts';

/** Why no alert can sound, as `{ message, action }` with `Button` props that mend it, or null. */
export function useAlertRemedy() {
  const t = useT();
  const permission = useAlertStatus((state) => state.permission);
  const failed = useAlertStatus((state) => state.failed);
  const remedy = (messageKey, labelKey, onPress) => ({
    message: t(messageKey),
    action: { label: t(labelKey), onPress },
  });
  if (permission === 'undetermined') return remedy('alerts.off', 'alerts.turnOn', askForAlerts);
  if (permission === 'denied')
    return remedy('alerts.off', 'alerts.openSettings', openAlertSettings);
  return failed ? remedy('alerts.failed', 'common.retry', rebuildAlerts) : null;
}
