import { hasPermission } from '@showlane/domain/accounts/permissions';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { BrandLogo } from '../../components/branding/BrandLogo';
import { Avatar } from '../../components/common/Avatar';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useTabList } from '../../contexts/TabListContext';
import { ALL_ROUTES } from '../../navigation/routes/allRoutes';
import { joinDetails } from '../../utils/joinDetails';

const MENU_GROUPS = ['management', 'sales', 'administration', 'communication', 'account'];

export const MoreScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { openDetail, selectedRoute } = useTabList();
  const routesByGroup = groupBy(
    ALL_ROUTES.filter(({ menu }) => menu && hasPermission(user, menu.permission)),
    'menu.group',
  );

  const profileCard = (
    <RowGroup>
      <ListRow
        title={user.name}
        subtitle={joinDetails(t(`roles.${user.role}`), user.organisation.name)}
        leading={<Avatar name={user.name} tone="info" />}
        hasChevron
        onPress={() => openDetail('Settings')}
      />
    </RowGroup>
  );

  return (
    <ScrollScreen
      title={t('tabs.MoreTab')}
      dismiss="none"
      actions={<BrandLogo branding={user.branding} />}
      hero={profileCard}
    >
      {MENU_GROUPS.filter((group) => routesByGroup[group]).map((group) => (
        <Section key={group} title={t(`menuGroups.${group}`)}>
          <RowGroup>
            {routesByGroup[group].map(({ name, menu }) => (
              <ListRow
                key={name}
                title={t(menu.titleKey)}
                titleColour={name === selectedRoute?.name ? 'accentText' : 'text'}
                subtitle={t(menu.descriptionKey)}
                leading={<IconTile icon={menu.icon} tone={menu.tone} />}
                hasChevron
                onPress={() => openDetail(name)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
};
