import Screen from '../components/Screen';

export default function DownloadsScreen() {
  return <Screen title="Downloads" />;
}
