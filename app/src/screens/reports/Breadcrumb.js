import ChevronRight from 'lucide-react-native/icons/chevron-right';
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
    level === 'national' ? t('levels.national') : getUserName(name),
  );

  return (
    <View role="navigation" aria-label={t('reports.breadcrumb')} style={styles.trail}>
      {path.slice(0, -1).map(({ id }, index) => (
        <Touchable key={id} role="link" onPress={() => onSelect(index)} style={styles.item}>
          <AppText colour="secondary" style={styles.label}>
            {labels[index]}
          </AppText>
          <AppIcon icon={ChevronRight} size="small" colour="secondary" />
        </Touchable>
      ))}
      <View style={styles.item}>
        <AppText variant="label" style={styles.label}>
          {labels.at(-1)}
        </AppText>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
