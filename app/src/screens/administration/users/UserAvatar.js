import { Avatar } from '../../../components/common/Avatar';
import { ROLE_TONES } from '../appearance';

export const UserAvatar = ({ user }) => (
  <Avatar name={user.name} tone={user.status === 'inactive' ? 'neutral' : ROLE_TONES[user.role]} />
);
