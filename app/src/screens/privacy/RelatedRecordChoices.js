import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Section } from '../../components/layout/Section';
import { describeMatch } from '../pipeline/describeMatch';
import { ProspectSummary } from '../pipeline/ProspectSummary';
import { SelectableCard } from '../pipeline/SelectableCard';

/** The other `records` with a customer's phone or e-mail, to confirm one by one. */
export const RelatedRecordChoices = ({ records, selectedIds, onChange }) => {
  const { t } = useTranslation();
  if (records.length === 0) return null;

  return (
    <Section title={t('privacy.relatedTitle')}>
      <AppText colour="secondary">{t('privacy.relatedMessage')}</AppText>
      {records.map((record) => (
        <SelectableCard
          key={record.id}
          role="checkbox"
          isSelected={selectedIds.includes(record.id)}
          onPress={() => onChange(xor(selectedIds, [record.id]))}
        >
          <ProspectSummary prospect={record} caption={describeMatch(record)} />
        </SelectableCard>
      ))}
    </Section>
  );
};
