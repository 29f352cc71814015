import upperFirst from 'lodash/upperFirst';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { isImportQueued, useReferenceImport } from '../../../hooks/useReferenceImports';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { joinDetails } from '../../../utils/joinDetails';
import { IMPORT_STATE_APPEARANCE } from '../appearance';
import { RecordScreen } from '../RecordScreen';
import {
  describeImportChanges,
  describeImportOutcome,
  describeImportSource,
} from './describeImport';
import { ImportErrorList } from './ImportErrorList';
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
  const { formatDayAndTime } = useFormatters();
  const runQuery = useReferenceImport(route.params.runId);
  const run = getQueryRecord(runQuery);

  const footer = run && run.state !== 'succeeded' && (
    <RunImportBar
      isRunning={isImportQueued(run)}
      onQueued={({ id }) => navigation.setParams({ runId: id })}
    />
  );

  return (
    <RecordScreen
      query={runQuery}
      name={run && t(`imports.titles.${run.state}`)}
      summary={
        run && joinDetails(upperFirst(formatDayAndTime(run.created_at)), describeImportSource(run))
      }
      footer={footer}
    >
      {() => (
        <>
          <Notice {...IMPORT_STATE_APPEARANCE[run.state]} message={describeImportOutcome(run)} />
          {isImportQueued(run) && <CardListSkeleton cardCount={3} />}
          {run.state === 'succeeded' && <ImportedFiles changes={run.changes} />}
          {run.state === 'failed' && (
            <Section title={t('imports.errors')}>
              <ImportErrorList run={run} />
            </Section>
          )}
        </>
      )}
    </RecordScreen>
  );
};
