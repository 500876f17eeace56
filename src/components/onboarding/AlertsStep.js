import { useT } from '../../i18n';
import { AlertScheduler } from '../../services/alertScheduler';
import { askForAlerts } from '../../store/alerts';
import Button from '../Button';
import Hint from '../prayer/Hint';
import StepIntro from './StepIntro';

export default function AlertsStep({ onNext }) {
  const t = useT();
  return (
    <>
      <StepIntro
        icon="notifications-outline"
        title={t('onboarding.alerts')}
        message={t('onboarding.alerts.why')}
      />
      <Button
        testID="allow-alerts"
        label={t('onboarding.alerts.allow')}
        onPress={() => askForAlerts().then(onNext)}
      />
      {AlertScheduler.needsOpenApp ? <Hint align="center">{t('alerts.whileOpen')}</Hint> : null}
    </>
  );
}
