import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLabel } from '../../components/common/IconLabel';
import { LinkButton } from '../../components/common/LinkButton';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDuplicateMatch } from '../../hooks/useDuplicateMatch';
import { getUserName } from '../../utils/getUserName';

/**
 * Warns, without blocking, when the form's `field` ("phone" or "email") matches another prospect
 * at the dealer. `prospectId` is the form's own record.
 */
export const DuplicateWarning = ({ control, field, prospectId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typedText = useWatch({ control, name: field });
  const match = useDuplicateMatch({ field, typedText, prospectId });

  const message =
    match &&
    (match.id
      ? t(`duplicates.sameAsRecord.${field}`, { name: match.name })
      : t(`duplicates.sameAsColleagues.${field}`, { name: getUserName(match.owner_name) }));
  useAnnouncement(message);
  if (!match) return null;

  return (
    <Row role="status">
      <Column flex={1}>
        <IconLabel icon={Users} label={message} colour="warning" />
      </Column>
      {Boolean(match.id) && (
        <LinkButton
          label={t('duplicates.open')}
          onPress={() => navigation.push('ProspectDetail', { prospectId: match.id })}
          style={styles.link}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  link: { marginVertical: -SPACING.md, alignItems: 'flex-end' },
});
