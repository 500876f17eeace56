import Screen from '../components/Screen';

export default function ReaderScreen() {
  return <Screen title="Reader" />;
}
