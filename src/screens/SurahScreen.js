import Screen from '../components/Screen';

export default function SurahScreen() {
  return <Screen title="Surah" />;
}
