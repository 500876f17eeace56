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
  const file = `${stored.volume.id} ${stored.localPath}`;
  return <VolumeReader key={file} stored={stored} linkedPage={linkedPage} visit={visit} />;
}
