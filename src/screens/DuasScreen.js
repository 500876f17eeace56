import Screen from '../components/Screen';

export default function DuasScreen() {
  return <Screen title="Duas" />;
}
