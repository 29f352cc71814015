import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/common/IconTile';
import { LinkButton } from '../../components/common/LinkButton';
import { ListRow } from '../../components/common/ListRow';
import { RowSection } from '../../components/layout/RowSection';
import { useToast } from '../../contexts/ToastContext';
import { getUserName } from '../../utils/getUserName';
import { joinDetails } from '../../utils/joinDetails';
import { describeMatch } from './describeMatch';
import { MergeDuplicateSheet } from './MergeDuplicateSheet';

export const PossibleDuplicatesSection = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [reviewedMatch, setReviewedMatch] = useState(null);
  const matches = isOpenStatus(prospect.status) ? prospect.possible_duplicates : [];

  const handleMerged = (keptId) => {
    setReviewedMatch(null);
    showToast(t('duplicates.merged'));
    if (keptId !== prospect.id) navigation.replace('ProspectDetail', { prospectId: keptId });
  };

  const renderMatch = (match) => (
    <ListRow
      key={match.id}
      title={match.name}
      subtitle={joinDetails(describeMatch(match), getUserName(match.owner_name))}
      leading={<IconTile icon={Copy} tone="warning" />}
      trailingControl={
        <LinkButton label={t('duplicates.merge')} onPress={() => setReviewedMatch(match)} />
      }
      onPress={() => navigation.push('ProspectDetail', { prospectId: match.id })}
    />
  );

  return (
    <>
      {matches.length > 0 && (
        <RowSection title={t('duplicates.title', { count: matches.length })}>
          {matches.map(renderMatch)}
        </RowSection>
      )}
      {reviewedMatch && (
        <MergeDuplicateSheet
          prospect={prospect}
          match={reviewedMatch}
          onMerged={handleMerged}
          onClose={() => setReviewedMatch(null)}
        />
      )}
    </>
  );
};
