import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Column';
import { SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';

const ImportError = ({ error: { file, row, column, code, value } }) => {
  const { t } = useTranslation();
  const location = joinDetails(file, row && t('imports.row', { row }), column);

  return (
    <Column accessible gap="xs" style={styles.error}>
      <AppText variant="label">
        {t([`importErrors.${code}`, 'importErrors.invalid'], { context: column })}
      </AppText>
      {Boolean(value) && (
        <AppText colour="danger" selectable>
          {t('imports.foundValue', { value })}
        </AppText>
      )}
      <IconLabel icon={FileSpreadsheet} label={location || t('imports.wholeImport')} />
    </Column>
  );
};

/** The stored errors of a failed `run`, or only the first `maxCount`. */
export const ImportErrorList = ({ run, maxCount }) => {
  const { t } = useTranslation();
  const errors = run.errors.slice(0, maxCount);
  const omittedCount = run.error_count - errors.length;

  return (
    <RowGroup>
      {errors.map((error, index) => (
        <ImportError key={index} error={error} />
      ))}
      {omittedCount > 0 && (
        <AppText colour="secondary" style={styles.error}>
          {t('imports.moreErrors', { count: omittedCount })}
        </AppText>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ error: { paddingVertical: SPACING.md } });
