import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { Section } from '../../../components/layout/Section';
import { isImportQueued, useReferenceImport } from '../../../hooks/useReferenceImports';
import { joinDetails } from '../../../utils/joinDetails';
import { describeImportChanges } from './describeImport';
import { ImportErrorList } from './ImportErrorList';
import { ImportRunCard } from './ImportRunCard';
import { RunImportBar } from './RunImportBar';

const ImportedFiles = ({ changes }) => {
  const { t } = useTranslation();

  return (
    <Section title={t('imports.files')}>
      <RowGroup>
        {changes.map((change) => (
          <ListRow
            key={change.file}
            title={change.file}
            subtitle={joinDetails(
              t('imports.rowCount', { count: change.row_count }),
              describeImportChanges([change]),
            )}
            leading={<IconTile icon={FileSpreadsheet} tone="teal" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export const ImportRunScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const runQuery = useReferenceImport(route.params.runId);

  const footer = runQuery.data && runQuery.data.state !== 'succeeded' && (
    <RunImportBar
      isRunning={isImportQueued(runQuery.data)}
      onQueued={(run) => navigation.setParams({ runId: run.id })}
    />
  );

  return (
    <ScrollScreen
      title={t('imports.title')}
      offlineBehaviour="blocked"
      onRefresh={runQuery.refetch}
      footer={footer}
      isNarrow
    >
      <QueryContent query={runQuery}>
        {(run) => (
          <>
            <ImportRunCard run={run} />
            {run.state === 'succeeded' && <ImportedFiles changes={run.changes} />}
            {run.state === 'failed' && (
              <Section title={t('imports.errors')}>
                <ImportErrorList run={run} />
              </Section>
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
};
