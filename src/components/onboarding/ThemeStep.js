import { useT } from '../../i18n';
import SettingChoice from '../settings/SettingChoice';
import Step from './Step';

export default function ThemeStep() {
  const t = useT();
  return (
    <Step icon="contrast-outline" title={t('settings.theme')} message={t('onboarding.theme.why')}>
      <SettingChoice cards name="theme" />
    </Step>
  );
}
