import { Fragment, useState } from 'react';
import TransferDialog from '../components/bookmarks/TransferDialog';
import HijriOffsetPicker from '../components/calendar/HijriOffsetPicker';
import Card from '../components/Card';
import WifiOnlyRow from '../components/downloads/WifiOnlyRow';
import ListRow from '../components/ListRow';
import AlertStatusRow from '../components/prayer/AlertStatusRow';
import PlaceRow from '../components/prayer/PlaceRow';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import ClearDataDialog from '../components/settings/ClearDataDialog';
import SettingChoice from '../components/settings/SettingChoice';
import { useT } from '../i18n';
import { useLocation } from '../store/location';
import { usePrayerSettings } from '../store/prayerSettings';

export default function SettingsScreen({ navigation }) {
  const t = useT();
  const place = useLocation((state) => state.place);
  const method = usePrayerSettings((state) => state.method);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <Screen title={t('tab.settings')}>
      {['theme', 'uiLang', 'translationLang'].map((name) => (
        <Fragment key={name}>
          <SectionTitle>{t(`settings.${name}`)}</SectionTitle>
          <SettingChoice name={name} />
        </Fragment>
      ))}

      <SectionTitle>{t('settings.prayer')}</SectionTitle>
      <Card flush>
        <PlaceRow place={place} onPress={() => navigation.navigate('ManualLocation')} />
        <ListRow
          icon="time-outline"
          title={t('prayer.settings')}
          detail={t(method ? `prayer.method.${method}` : 'settings.notSet')}
          onPress={() => navigation.navigate('PrayerSettings')}
        />
        <AlertStatusRow />
      </Card>

      <SectionTitle>{t('calendar.offset')}</SectionTitle>
      <HijriOffsetPicker />

      <SectionTitle>{t('settings.data')}</SectionTitle>
      <Card flush>
        <WifiOnlyRow />
        <ListRow
          icon="swap-vertical-outline"
          title={t('bookmarks.transfer')}
          onPress={() => setDialog('transfer')}
        />
        <ListRow
          testID="clear-data"
          icon="trash-outline"
          tone="danger"
          title={t('settings.clear')}
          onPress={() => setDialog('clear')}
        />
      </Card>

      <SectionTitle>{t('settings.about')}</SectionTitle>
      <Card flush>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy')}
          detail={t('settings.privacyDetail')}
        />
        <ListRow
          icon="ribbon-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>

      {dialog === 'transfer' ? <TransferDialog onClose={close} /> : null}
      {dialog === 'clear' ? <ClearDataDialog onClose={close} /> : null}
    </Screen>
  );
}
