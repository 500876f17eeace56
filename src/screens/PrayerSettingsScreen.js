import { useState } from 'react';
import Button from '../components/Button';
import Card from '../components/Card';
import Footer from '../components/Footer';
import LeaveGuard from '../components/LeaveGuard';
import AlertSettings from '../components/prayer/AlertSettings';
import AlertStatusRow from '../components/prayer/AlertStatusRow';
import MethodPicker from '../components/prayer/MethodPicker';
import OffsetSettings from '../components/prayer/OffsetSettings';
import PlaceRow from '../components/prayer/PlaceRow';
import VoiceSettings from '../components/prayer/VoiceSettings';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { useT } from '../i18n';
import { useLocation } from '../store/location';
import { prayerInputsOf, usePrayerSettings } from '../store/prayerSettings';

export default function PrayerSettingsScreen({ navigation }) {
  const t = useT();
  const place = useLocation((state) => state.place);
  const saved = usePrayerSettings();
  const [changes, setChanges] = useState({});
  const [done, setDone] = useState(false);
  const draft = { ...saved, ...changes };
  const change = (more) => setChanges((earlier) => ({ ...earlier, ...more }));

  function save() {
    usePrayerSettings.setState(changes);
    setDone(true);
  }

  const footer = (
    <Footer>
      <Button testID="save-prayer-settings" label={t('common.save')} onPress={save} />
    </Footer>
  );
  return (
    <Screen title={t('prayer.settings')} footer={footer}>
      <Card flush>
        <PlaceRow place={place} onPress={() => navigation.navigate('ManualLocation')} />
        <AlertStatusRow />
      </Card>
      <SectionTitle>{t('prayer.method')}</SectionTitle>
      <MethodPicker
        method={draft.method}
        asrSchool={draft.asrSchool}
        zone={place?.timezone}
        onChange={change}
      />
      <VoiceSettings settings={draft} onChange={change} />
      <AlertSettings settings={draft} onChange={change} />
      <OffsetSettings
        offsets={draft.offsets}
        inputs={prayerInputsOf(place, draft)}
        onChange={(offsets) => change({ offsets })}
      />
      <LeaveGuard unsaved={JSON.stringify(draft) !== JSON.stringify(saved)} done={done} />
    </Screen>
  );
}
