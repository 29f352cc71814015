import UserX from 'lucide-react-native/icons/user-x';
import { AppButton } from '../../components/common/AppButton';
import { ActionBar } from '../../components/layout/ActionBar';

export const DeletionActionBar = (buttonProps) => (
  <ActionBar>
    <AppButton icon={UserX} variant="danger" {...buttonProps} />
  </ActionBar>
);
