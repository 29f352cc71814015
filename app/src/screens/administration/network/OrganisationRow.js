import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { joinDetails } from '../../../utils/joinDetails';
import { LEVEL_APPEARANCE } from '../appearance';

export const OrganisationRow = ({ organisation, isSelected = false, onPress }) => {
  const { t } = useTranslation();
  const { name, level, child_count: childCount, user_count: userCount } = organisation;

  return (
    <ListRow
      title={name}
      titleColour={isSelected ? 'accentText' : 'text'}
      subtitle={joinDetails(
        t(`network.levels.${level}`),
        t(`network.sizes.${level}`, { count: level === 'dealer' ? userCount : childCount }),
      )}
      leading={<IconTile {...LEVEL_APPEARANCE[level]} />}
      hasChevron
      onPress={onPress}
    />
  );
};
