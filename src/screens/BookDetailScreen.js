import Screen from '../components/Screen';

export default function BookDetailScreen() {
  return <Screen title="BookDetail" />;
}
