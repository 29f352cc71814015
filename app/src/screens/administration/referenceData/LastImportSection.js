import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { Section } from '../../../components/layout/Section';
import { ImportErrorList } from './ImportErrorList';
import { ImportRunCard } from './ImportRunCard';

const MAX_ERROR_COUNT = 2;

export const LastImportSection = ({ run }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const historyAction = {
    label: t('imports.history'),
    onPress: () => navigation.navigate('ReferenceData', { view: 'imports' }),
  };

  return (
    <Section title={t('imports.last')} action={historyAction}>
      {run ? (
        <ImportRunCard
          run={run}
          onPress={() => navigation.navigate('ImportRun', { runId: run.id })}
        />
      ) : (
        <EmptyCard icon={Database} message={t('imports.emptyTitle')} />
      )}
      {run?.state === 'failed' && <ImportErrorList run={run} maxCount={MAX_ERROR_COUNT} />}
    </Section>
  );
};
