import { useT } from '../../i18n';
import { THEMES } from '../../store/settings';
import SettingChoices from './SettingChoices';
import StepIntro from './StepIntro';

const ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

export default function ThemeStep() {
  const t = useT();
  return (
    <>
      <StepIntro
        icon="contrast-outline"
        title={t('onboarding.theme')}
        message={t('onboarding.theme.why')}
      />
      <SettingChoices
        setting="theme"
        label={t('onboarding.theme')}
        options={THEMES.map((value) => ({
          value,
          icon: ICONS[value],
          title: t(`theme.${value}`),
        }))}
      />
    </>
  );
}
