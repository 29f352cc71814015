import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { LEVEL_APPEARANCE } from '../appearance';
import { UserAvatar } from './UserAvatar';
import { UserStatusBadge } from './UserStatusBadge';

export const UserCard = ({ user, ...cardProps }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card} {...cardProps}>
      <Row align="flex-start">
        <UserAvatar user={user} />
        <Column gap="xs" flex={1}>
          <Row gap="sm">
            <AppText variant="row" numberOfLines={1} style={styles.name}>
              {user.name}
            </AppText>
            <UserStatusBadge status={user.status} />
          </Row>
          <AppText colour="secondary" numberOfLines={1}>
            {t(`roles.${user.role}`)}
          </AppText>
          <IconLabel icon={LEVEL_APPEARANCE[user.org_level].icon} label={user.org_name} />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  name: { flex: 1 },
});
