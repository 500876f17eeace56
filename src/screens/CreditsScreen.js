import Screen from '../components/Screen';

export default function CreditsScreen() {
  return <Screen title="Credits" />;
}
