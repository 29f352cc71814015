import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';

/** Marks an invited or inactive user. Most users are active, so they carry no mark. */
export const UserStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return (
    <Badge
      label={t(`users.statuses.${status}`)}
      tone={status === 'invited' ? 'warning' : 'neutral'}
    />
  );
};
