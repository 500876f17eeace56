import { useT } from '../../i18n';
import { LANGUAGES, useSettings } from '../../store/settings';
import Card from '../Card';
import SectionTitle from '../SectionTitle';
import SwitchRow from '../SwitchRow';
import SettingChoices from './SettingChoices';
import StepIntro from './StepIntro';

export default function LanguageStep() {
  const t = useT();
  const translationLang = useSettings((state) => state.translationLang);
  const uiLang = useSettings((state) => state.uiLang);
  return (
    <>
      <StepIntro icon="book-outline" title={t('app.name')} message={t('onboarding.welcome')} />
      <SectionTitle>{t('onboarding.language')}</SectionTitle>
      <SettingChoices
        setting="translationLang"
        label={t('onboarding.language')}
        options={LANGUAGES.map((value) => ({ value, title: t(`language.${value}`) }))}
      />
      {translationLang === 'ur' || uiLang === 'ur' ? (
        <Card flush>
          <SwitchRow
            testID="urdu-interface"
            title={t('onboarding.urduInterface')}
            value={uiLang === 'ur'}
            onChange={(isUrdu) => useSettings.setState({ uiLang: isUrdu ? 'ur' : 'en' })}
          />
        </Card>
      ) : null}
    </>
  );
}
