import Screen from '../components/Screen';

export default function PrayerSettingsScreen() {
  return <Screen title="PrayerSettings" />;
}
