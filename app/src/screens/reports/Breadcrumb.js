import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { getUserName } from '../../utils/getUserName';

export const Breadcrumb = ({ path, onSelect }) => {
  const { t } = useTranslation();
  const labels = path.map(({ level, name }) =>
    level === 'national' ? t('reports.levels.national') : getUserName(name),
  );

  return (
    <View role="navigation" aria-label={t('reports.breadcrumb')} style={styles.trail}>
      {path.slice(0, -1).map(({ id }, index) => (
        <Fragment key={id}>
          <Touchable role="link" onPress={() => onSelect(index)} style={styles.item}>
            <AppText colour="secondary">{labels[index]}</AppText>
          </Touchable>
          <AppIcon icon={ChevronRight} size="small" colour="secondary" />
        </Fragment>
      ))}
      <View style={styles.item}>
        <AppText variant="label">{labels.at(-1)}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  trail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginVertical: -SPACING.sm,
  },
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
