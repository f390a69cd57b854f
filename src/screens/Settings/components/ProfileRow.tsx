import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Avatar, ItemRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { usePhotoUrl } from '../../../hooks/usePhotoUrl';
import { useUser } from '../../../hooks/useUser';

export function ProfileRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useUser().data;
  const imageUrl = usePhotoUrl(user?.photoUrl, 'thumbnail');

  return (
    <ItemRow
      leading={<Avatar name={user?.displayName ?? ''} imageUrl={imageUrl} />}
      title={user?.displayName ?? t('profile.title')}
      subtitle={user ? formatPhone(user.phone) : undefined}
      onPress={() => navigation.navigate(ROUTES.EDIT_PROFILE)}
    />
  );
}
