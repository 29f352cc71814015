import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { LEVEL_APPEARANCE } from '../appearance';

export const OrganisationRow = ({
  organisation,
  isNested = false,
  isSelected = false,
  onPress,
}) => {
  const { t } = useTranslation();
  const { name, level, child_count: childCount, user_count: userCount } = organisation;

  return (
    <ListRow
      title={name}
      titleColour={isSelected ? 'accentText' : 'text'}
      subtitle={joinDetails(
        t(`levels.${level}`),
        t(`network.sizes.${level}`, { count: level === 'dealer' ? userCount : childCount }),
      )}
      leading={
        <View style={isNested && styles.nested}>
          <IconTile {...LEVEL_APPEARANCE[level]} />
        </View>
      }
      hasChevron
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({ nested: { marginLeft: SPACING.xl } });
