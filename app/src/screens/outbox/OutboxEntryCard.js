import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { LinkButton } from '../../components/common/LinkButton';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/layout/Row';
import { ACTIVITY_APPEARANCE } from '../../constants/prospectAppearance';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../contexts/AuthContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { i18n } from '../../locales/i18n';
import { getEntryCustomerName, isConflictEntry } from '../../services/sync/outboxEntries';
import { describeError, describeFieldError } from '../../utils/describeError';
import { joinDetails } from '../../utils/joinDetails';
import { EditConflictSheet } from './EditConflictSheet';

function describeReason({ failure }, isBlocked) {
  if (!failure) return i18n.t(isBlocked ? 'outbox.blockedReason' : 'outbox.pendingReason');
  const fieldMessages = Object.entries(failure.fieldErrors).map(
    ([field, code]) =>
      `${i18n.t([`fields.${field}`, 'prospects.details'])}: ${describeFieldError(code)}`,
  );
  return fieldMessages.join('\n') || describeError(failure);
}

export const OutboxEntryCard = ({ entry, isBlocked }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox, calendarSync } = useSession();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const { formatDayAndTime } = useFormatters();
  const [isConflictOpen, setIsConflictOpen] = useState(false);
  const { resource, operation, record, prospectId } = entry;
  const isProspect = resource === 'prospects';
  const hasFailed = Boolean(entry.failure) || isBlocked;

  const handleRetry = async () => {
    await outbox.retryEntry(entry);
    showToast(t(outbox.hasEntry(entry) ? 'outbox.stillWaiting' : 'outbox.sent'));
  };

  const handleEdit = () =>
    isProspect
      ? navigation.navigate('ProspectForm', { prospectId })
      : navigation.navigate('ActivityForm', { prospectId, activityId: record.id });

  const handleDiscard = async () => {
    const isConfirmed = await askConfirmation({
      title: t('outbox.discardTitle'),
      message: t(
        isProspect && operation === 'create'
          ? 'outbox.discardProspectMessage'
          : 'outbox.discardMessage',
      ),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!outbox.hasEntry(entry)) showToast(t('outbox.alreadySent'));
    await outbox.discardEntry(entry);
    calendarSync.syncCalendar();
  };

  return (
    <Card style={styles.card}>
      <ListRow
        title={getEntryCustomerName(entry)}
        subtitle={joinDetails(
          t(`outbox.kinds.${resource}.${operation}`),
          formatDayAndTime(entry.savedAt),
        )}
        leading={
          isProspect ? (
            <IconTile icon={User} tone="info" />
          ) : (
            <IconTile {...ACTIVITY_APPEARANCE[record.type]} />
          )
        }
        trailing={
          <Badge
            tone={hasFailed ? 'danger' : 'warning'}
            label={t(hasFailed ? 'outbox.failed' : 'outbox.pending')}
          />
        }
      />
      {Boolean(entry.changes.note) && <AppText selectable>{entry.changes.note}</AppText>}
      <AppText colour={hasFailed ? 'danger' : 'secondary'}>
        {describeReason(entry, isBlocked)}
      </AppText>
      <Row gap="xl" justify="flex-end">
        <LinkButton label={t('common.discard')} colour="danger" onPress={handleDiscard} />
        <LinkButton label={t('common.edit')} onPress={handleEdit} />
        {isConflictEntry(entry) ? (
          <LinkButton label={t('outbox.compare')} onPress={() => setIsConflictOpen(true)} />
        ) : (
          <LinkButton label={t('outbox.retry')} onPress={handleRetry} />
        )}
      </Row>
      {isConflictOpen && isConflictEntry(entry) && (
        <EditConflictSheet entry={entry} onClose={() => setIsConflictOpen(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
});
