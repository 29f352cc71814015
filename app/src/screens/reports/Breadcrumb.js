import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { getUserName } from '../../utils/getUserName';

/** The levels from the user's own down to the report's. A long path scrolls from its end. */
export const Breadcrumb = ({ path, onSelect }) => {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const labels = path.map(({ level, name }) =>
    level === 'national' ? t('levels.national') : getUserName(name),
  );

  return (
    <View role="navigation" aria-label={t('reports.breadcrumb')} style={styles.container}>
      <HorizontalScroll
        ref={scrollRef}
        onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
      >
        {path.slice(0, -1).map(({ id }, index) => (
          <Touchable key={id} role="link" onPress={() => onSelect(index)} style={styles.item}>
            <AppText colour="secondary">{labels[index]}</AppText>
            <AppIcon icon={ChevronRight} size="small" colour="secondary" />
          </Touchable>
        ))}
        <View style={styles.item}>
          <AppText variant="label">{labels.at(-1)}</AppText>
        </View>
      </HorizontalScroll>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginVertical: -SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
