import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useToast } from '../../../contexts/ToastContext';
import { useRunReferenceImport } from '../../../hooks/useReferenceImports';
import { describeError } from '../../../utils/describeError';

/** `onQueued` receives the run that the button started. */
export const RunImportBar = ({ isRunning, onQueued }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const importMutation = useRunReferenceImport();

  const handleRunPress = () =>
    importMutation.mutate(undefined, {
      onSuccess: (run) => onQueued(run),
      onError: (error) => showToast(describeError(error)),
    });

  return (
    <ActionBar>
      <AppButton
        label={t(isRunning ? 'imports.running' : 'imports.runNow')}
        icon={RefreshCw}
        isBusy={isRunning || importMutation.isPending}
        onPress={handleRunPress}
      />
    </ActionBar>
  );
};
