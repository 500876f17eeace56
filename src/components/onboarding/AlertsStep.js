import { useT } from '../../i18n';
import { AlertScheduler } from '../../services/alertScheduler';
import Hint from '../prayer/Hint';
import StepIntro from './StepIntro';

export default function AlertsStep() {
  const t = useT();
  return (
    <>
      <StepIntro
        icon="notifications-outline"
        title={t('onboarding.alerts')}
        message={t('onboarding.alerts.why')}
      />
      {AlertScheduler.needsOpenApp ? <Hint align="center">{t('alerts.whileOpen')}</Hint> : null}
    </>
  );
}
