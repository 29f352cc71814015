import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../contexts/AuthContext';
import { useWaitingEntries } from '../../hooks/useOutbox';
import { isBlockedEntry } from '../../services/sync/outboxEntries';
import { OutboxEntryCard } from './OutboxEntryCard';

export const OutboxScreen = () => {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const entries = useWaitingEntries();

  return (
    <Screen title={t('outbox.title')} offlineBehaviour="queued">
      <PagedList
        query={{ refetch: outbox.flushOutbox }}
        items={entries.map((entry) => ({ id: String(entry.sequence), entry }))}
        renderItem={({ entry }) => (
          <OutboxEntryCard entry={entry} isBlocked={isBlockedEntry(entry, entries)} />
        )}
        emptyState={
          <EmptyState
            icon={CloudCheck}
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
