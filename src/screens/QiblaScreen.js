import Screen from '../components/Screen';

export default function QiblaScreen() {
  return <Screen title="Qibla" />;
}
