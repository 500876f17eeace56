import { useT } from '../../i18n';
import { AlertScheduler } from '../../services/alertScheduler';
import Hint from '../Hint';
import Step from './Step';

export default function AlertsStep() {
  const t = useT();
  return (
    <>
      <Step
        icon="notifications-outline"
        title={t('onboarding.alerts')}
        message={t('onboarding.alerts.why')}
      />
      {AlertScheduler.needsOpenApp ? <Hint align="center">{t('alerts.whileOpen')}</Hint> : null}
    </>
  );
}
