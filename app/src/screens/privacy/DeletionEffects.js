import { DELETION_DEADLINE_DAYS } from '@showlane/domain/privacy/deletionDeadlines';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Eraser from 'lucide-react-native/icons/eraser';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowSection } from '../../components/layout/RowSection';

const EFFECTS_BY_SUBJECT_KIND = {
  prospect: [
    { key: 'marketing', icon: MegaphoneOff, tone: 'warning' },
    { key: 'customerDetails', icon: Eraser, tone: 'danger' },
    { key: 'customerFigures', icon: ChartColumn, tone: 'success' },
  ],
  user: [
    { key: 'account', icon: Eraser, tone: 'danger' },
    { key: 'prospects', icon: ArrowRightLeft, tone: 'info' },
    { key: 'userFigures', icon: ChartColumn, tone: 'success' },
  ],
};

export const DeletionEffects = ({ subjectKind }) => {
  const { t } = useTranslation();
  return (
    <RowSection title={t('privacy.whatHappens')}>
      {EFFECTS_BY_SUBJECT_KIND[subjectKind].map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          title={t(`privacy.effects.${key}.title`, { dayCount: DELETION_DEADLINE_DAYS })}
          leading={<IconTile icon={icon} tone={tone} />}
        >
          <AppText colour="secondary">{t(`privacy.effects.${key}.message`)}</AppText>
        </ListRow>
      ))}
    </RowSection>
  );
};
