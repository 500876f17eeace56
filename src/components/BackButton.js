import { useNavigation } from '@react-navigation/native';
import { useT } from '../i18n';
import IconButton from './IconButton';

export default function BackButton() {
  const t = useT();
  const navigation = useNavigation();
  return (
    <IconButton
      testID="back"
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
