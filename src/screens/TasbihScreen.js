import Screen from '../components/Screen';

export default function TasbihScreen() {
  return <Screen title="Tasbih" />;
}
