import Screen from '../components/Screen';

export default function QuranScreen() {
  return <Screen title="Quran" />;
}
