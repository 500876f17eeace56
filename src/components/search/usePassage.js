import { useEffect, useState } from 'react';
import { readPassage } from '../../store/volumeIndex';

/**
 * Reads a hit's `{ label, block, offset, parts }` once its row is drawn. Gives undefined until
 * then, and null if the text cannot be read. `query` is from `parseQuery`.
 */
export default function usePassage({ volumeId, page, kind }, query) {
  const key = `${volumeId}/${page}/${kind}/${query.text}`;
  const [read, setRead] = useState(null);

  useEffect(() => {
    let isWanted = true;
    readPassage({ volumeId, page, kind }, query).then(
      (passage) => isWanted && setRead({ key, passage }),
    );
    return () => {
      isWanted = false;
    };
  }, [volumeId, page, kind, query, key]);

  return read?.key === key ? read.passage : undefined;
}
