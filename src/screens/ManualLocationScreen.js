import Screen from '../components/Screen';

export default function ManualLocationScreen() {
  return <Screen title="ManualLocation" />;
}
