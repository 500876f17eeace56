import Screen from '../components/Screen';

export default function DuaReaderScreen() {
  return <Screen title="DuaReader" />;
}
