import Screen from '../components/Screen';

export default function CalendarScreen() {
  return <Screen title="Calendar" />;
}
