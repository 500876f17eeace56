import { useShallow } from 'zustand/react/shallow';
import { jumpTo, jumpToMatch } from '../../../store/readerJumps';
import VolumeBookmarks from '../../bookmarks/VolumeBookmarks';
import SearchPanel from '../../search/SearchPanel';
import ContentsPanel from './ContentsPanel';
import { useReader, useSession, useVisit } from '../session';

export default function DrawerPanel() {
  const session = useSession();
  const tab = useVisit((visit) => visit.drawerTab);
  const { book, volume } = useReader((state) => state.stored);
  const index = useReader(useShallow(({ labels, contents }) => ({ labels, contents })));
  if (tab === 'contents') return <ContentsPanel />;
  if (tab === 'search') {
    return (
      <SearchPanel book={book} volume={volume} onJump={(match) => jumpToMatch(session, match)} />
    );
  }
  return (
    <VolumeBookmarks
      book={book}
      volume={volume}
      index={index}
      onJump={(page) => jumpTo(session, { page })}
    />
  );
}
