import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useReportFilterOptions } from '../../hooks/useReports';

/** Lists the user's own organisation, whose value is null, and each one below it as options. */
export function useOrganisationOptions() {
  const { t } = useTranslation();
  const { organisation } = useCurrentUser();
  const descendants = useReportFilterOptions().data?.organisations ?? [];

  return [{ ...organisation, id: null }, ...descendants].map(({ id, name, level }) => ({
    value: id,
    label: name,
    description: t(`levels.${level}`),
    level,
  }));
}
