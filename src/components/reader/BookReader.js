import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createVisit } from '../../store/readerJumps';
import VolumeReader from './VolumeReader';

/** Keeps the history of jumps while one volume of a book replaces another. */
export default function BookReader({ stored, linkedPage }) {
  const navigation = useNavigation();
  const [visit] = useState(() =>
    createVisit({ volume: stored.volume, linkedPage, openVolume: navigation.setParams }),
  );
  const files = `${stored.volume.id} ${stored.localPath} ${stored.indexPath}`;
  return <VolumeReader key={files} stored={stored} linkedPage={linkedPage} visit={visit} />;
}
