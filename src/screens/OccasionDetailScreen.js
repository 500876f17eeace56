import Screen from '../components/Screen';

export default function OccasionDetailScreen() {
  return <Screen title="OccasionDetail" />;
}
