import Database from 'lucide-react-native/icons/database';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { isImportQueued, useReferenceImportList } from '../../../hooks/useReferenceImports';
import { listPageItems } from '../../../services/api/paging';
import { translateOptions } from '../../../utils/translateOptions';
import { CatalogueOverview } from './CatalogueOverview';
import { ImportRunCard } from './ImportRunCard';
import { RunImportBar } from './RunImportBar';

const VIEWS = ['catalogue', 'imports'];

export const ReferenceDataScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [view, setView] = useState(route.params?.view ?? 'catalogue');
  const importsQuery = useReferenceImportList();
  const isUnconfigured = importsQuery.data?.pages[0].is_configured === false;
  const isRunning = listPageItems(importsQuery.data)?.some(isImportQueued);

  const importHistory = (
    <PagedList
      query={importsQuery}
      header={isUnconfigured && <Notice message={t('errors.import_not_configured')} />}
      renderItem={(run) => (
        <ImportRunCard run={run} onPress={() => navigation.push('ImportRun', { runId: run.id })} />
      )}
      emptyState={
        <EmptyState
          icon={Database}
          title={t('imports.emptyTitle')}
          message={t('imports.emptyMessage')}
        />
      }
    />
  );

  return (
    <Screen
      title={t('referenceData.title')}
      offlineBehaviour="blocked"
      hero={
        <SegmentedControl
          options={translateOptions(VIEWS, 'referenceData.views')}
          value={view}
          onChange={setView}
        />
      }
      footer={<RunImportBar isRunning={isRunning} onQueued={() => setView('imports')} />}
    >
      {view === 'catalogue' ? <CatalogueOverview /> : importHistory}
    </Screen>
  );
};
