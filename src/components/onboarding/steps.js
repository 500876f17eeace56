import { useEffect } from 'react';
import { useT } from '../../i18n';
import { AlertScheduler } from '../../services/alertScheduler';
import { useLocation } from '../../store/location';
import { usePrayerSettings } from '../../store/prayerSettings';
import { useSettings } from '../../store/settings';
import { useZone } from '../../store/today';
import { placeLabel } from '../../utils/location/place';
import Card from '../Card';
import Hint from '../Hint';
import MethodPicker from '../prayer/MethodPicker';
import { PlaceButtons } from '../prayer/PlaceButtons';
import PlaceRow from '../prayer/PlaceRow';
import SectionTitle from '../SectionTitle';
import SettingChoice from '../settings/SettingChoice';
import SwitchRow from '../SwitchRow';
import Step, { useIsRoomy } from './Step';

export function LanguageStep() {
  const t = useT();
  const isRoomy = useIsRoomy();
  const translationLang = useSettings((state) => state.translationLang);
  const uiLang = useSettings((state) => state.uiLang);
  return (
    <Step icon="book-outline" title={t('app.name')} message={t('onboarding.welcome')}>
      <SectionTitle>{t('settings.translationLang')}</SectionTitle>
      <SettingChoice cards={isRoomy} name="translationLang" />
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

export function ThemeStep() {
  const t = useT();
  return (
    <Step icon="contrast-outline" title={t('settings.theme')} message={t('onboarding.theme.why')}>
      <SettingChoice cards name="theme" />
    </Step>
  );
}

/** Moves on by itself once a place is set, in either way. */
export function LocationStep({ onNext }) {
  const t = useT();
  const place = useLocation((state) => state.place);

  useEffect(() => useLocation.subscribe((state) => state.place && onNext()), [onNext]);

  return (
    <Step icon="location-outline" title={t('onboarding.location')} message={t('location.why')}>
      {place ? (
        <Card flush>
          <PlaceRow place={place} />
        </Card>
      ) : null}
      <PlaceButtons />
    </Step>
  );
}

export function MethodStep() {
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

export function AlertsStep() {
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
