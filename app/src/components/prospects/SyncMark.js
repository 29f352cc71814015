import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../common/IconLabel';

const APPEARANCE = {
  pending: { icon: CloudUpload, colour: 'warning' },
  failed: { icon: CloudAlert, colour: 'danger' },
};

/** Marks a record whose `sync_state` says that it has unsent changes. */
export const SyncMark = ({ syncState }) => {
  const { t } = useTranslation();
  return syncState ? (
    <IconLabel {...APPEARANCE[syncState]} label={t(`outbox.marks.${syncState}`)} />
  ) : null;
};
