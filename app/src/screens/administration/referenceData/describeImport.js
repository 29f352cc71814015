import sumBy from 'lodash/sumBy';
import { i18n } from '../../../locales/i18n';
import { getUserName } from '../../../utils/getUserName';
import { joinDetails } from '../../../utils/joinDetails';

const CHANGE_KINDS = ['added', 'changed', 'deactivated'];

/** Totals the `changes` of one or more files: "3 added · 1 changed". */
export function describeImportChanges(changes) {
  const parts = CHANGE_KINDS.map((kind) => {
    const count = sumBy(changes, `${kind}_count`);
    return count > 0 && i18n.t(`imports.changes.${kind}`, { count });
  });
  return joinDetails(...parts) || i18n.t('imports.changes.none');
}

export const describeImportSource = (run) =>
  i18n.t(`imports.sources.${run.source}`, { name: getUserName(run.created_by_name) });

export function describeImportOutcome({ state, changes, error_count: errorCount }) {
  if (state === 'queued') return i18n.t('imports.queuedOutcome');
  if (state === 'failed') return i18n.t('imports.failedOutcome', { count: errorCount });
  return describeImportChanges(changes);
}
