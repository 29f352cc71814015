import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Sheet } from '../../components/layout/Sheet';
import { useSession } from '../../contexts/AuthContext';
import { getEntryCustomerName } from '../../services/sync/outboxEntries';
import { useFieldValueFormatter } from './useFieldValueFormatter';

export const EditConflictSheet = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const { outbox, calendarSync } = useSession();
  const formatFieldValue = useFieldValueFormatter();
  const { fieldErrors, details } = entry.failure;

  const handleChoice = async (keepsOwnValues) => {
    onClose();
    await outbox.resolveConflict(entry, { keepsOwnValues });
    calendarSync.syncCalendar();
  };

  const footer = (
    <>
      <AppButton label={t('conflict.keepMine')} onPress={() => handleChoice(true)} />
      <AppButton
        label={t('conflict.discardMine')}
        variant="secondary"
        onPress={() => handleChoice(false)}
      />
    </>
  );

  return (
    <Sheet
      title={t('conflict.title')}
      subtitle={getEntryCustomerName(entry)}
      footer={footer}
      onClose={onClose}
    >
      <AppText colour="secondary">{t('conflict.message')}</AppText>
      {Object.keys(fieldErrors).map((field) => (
        <FieldFrame key={field} label={t(`fields.${field}`)}>
          <RowGroup>
            <DetailRow
              label={t('conflict.savedNow')}
              value={formatFieldValue(field, details.record[field])}
            />
            <DetailRow
              label={t('conflict.yours')}
              value={formatFieldValue(field, entry.changes[field])}
              valueColour="accentText"
            />
          </RowGroup>
        </FieldFrame>
      ))}
    </Sheet>
  );
};
