import Screen from '../components/Screen';

export default function LibraryScreen() {
  return <Screen title="Library" />;
}
