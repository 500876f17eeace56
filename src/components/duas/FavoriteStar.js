import { useLanguage, useT } from '../../i18n';
import { toggleFavorite, useFavorites } from '../../store/duas';
import IconButton from '../IconButton';

export default function FavoriteStar({ dua, testID }) {
  const t = useT();
  const title = dua.title[useLanguage()];
  const starred = useFavorites((favorites) => dua.id in favorites);
  return (
    <IconButton
      testID={testID}
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'goldText' : 'muted'}
      label={t(starred ? 'duas.unstar' : 'duas.star', { title })}
      onPress={() => toggleFavorite(dua.id)}
    />
  );
}
