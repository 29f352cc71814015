import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../utils/joinDetails';
import { DeletionBadge } from './DeletionBadge';
import { getSubjectName } from './getSubjectName';

export const DeletionRequestRow = ({ request }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getSubjectName(request);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(t(`privacy.subjectKinds.${request.subject_kind}`), request.org_name)}
      leading={
        request.state === 'done' ? (
          <IconTile icon={ShieldCheck} isRound />
        ) : (
          <Avatar name={name} tone={request.subject_kind === 'user' ? 'violet' : 'info'} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('DeletionRequest', { requestId: request.id })}
    >
      <View style={styles.badge}>
        <DeletionBadge request={request} />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
