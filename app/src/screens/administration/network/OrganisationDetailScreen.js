import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../../components/common/ActionTile';
import { Row } from '../../../components/layout/Row';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useOrganisation } from '../../../hooks/useOrganisations';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { joinDetails } from '../../../utils/joinDetails';
import { RecordScreen } from '../RecordScreen';
import { OrganisationDetails } from './OrganisationDetails';
import { OrganisationMembers } from './OrganisationMembers';

export const OrganisationDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const organisationQuery = useOrganisation(orgId);
  const organisation = getQueryRecord(organisationQuery);

  const actionTiles = (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.push('OrganisationForm', { orgId, level: organisation.level })}
      />
      <ActionTile
        icon={Palette}
        label={t('branding.title')}
        onPress={() => navigation.push('Branding', { orgId })}
      />
      <ActionTile
        icon={UserPlus}
        label={t('users.invite')}
        onPress={() => navigation.push('UserForm', { orgId })}
      />
    </Row>
  );

  return (
    <RecordScreen
      query={organisationQuery}
      name={organisation?.name}
      summary={
        organisation && joinDetails(t(`levels.${organisation.level}`), organisation.parent_name)
      }
      hero={actionTiles}
    >
      {() => (
        <TwoColumns
          start={<OrganisationDetails organisation={organisation} />}
          end={<OrganisationMembers organisation={organisation} />}
        />
      )}
    </RecordScreen>
  );
};
