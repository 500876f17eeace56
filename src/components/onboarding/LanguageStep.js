import { useT } from '../../i18n';
import { useSettings } from '../../store/settings';
import Card from '../Card';
import SectionTitle from '../SectionTitle';
import SettingChoice from '../settings/SettingChoice';
import SwitchRow from '../SwitchRow';
import Step from './Step';

export default function LanguageStep() {
  const t = useT();
  const translationLang = useSettings((state) => state.translationLang);
  const uiLang = useSettings((state) => state.uiLang);
  return (
    <Step icon="book-outline" title={t('app.name')} message={t('onboarding.welcome')}>
      <SectionTitle>{t('settings.translationLang')}</SectionTitle>
      <SettingChoice cards name="translationLang" />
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
    </Step>
  );
}
