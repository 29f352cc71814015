import { calculateDeletionDeadlines } from '@showlane/domain/privacy/deletionDeadlines';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/useFormatters';

/** The state of a customer's deletion, and nothing when none was requested. */
export const DeletionNotice = ({ requestedAt, erasedAt }) => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();

  if (erasedAt) {
    const message = t('privacy.erasedNotice', { date: formatLongDate(erasedAt) });
    return <Notice tone="neutral" icon={ShieldCheck} message={message} />;
  }
  if (!requestedAt) return null;

  const date = formatLongDate(calculateDeletionDeadlines(requestedAt).due_at);
  return <Notice icon={UserX} message={t('privacy.pendingNotice', { date })} />;
};
