import Screen from '../components/Screen';

export default function BookmarksScreen() {
  return <Screen title="Bookmarks" />;
}
