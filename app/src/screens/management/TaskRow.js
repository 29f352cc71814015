import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { CompleteButton } from '../../components/common/CompleteButton';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';

/**
 * An action or flag. Unlike a ListRow's, its title is never cut short. `completion` comes from
 * useCompletionToggle; a task that cannot be ticked off passes `leading` instead.
 */
export const TaskRow = ({
  title,
  subtitle,
  completion,
  leading,
  hasChevron,
  onPress,
  children,
}) => {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  const isDone = Boolean(completion?.isDone);

  return (
    <Row gap="sm">
      {leading}
      {completion && (
        <CompleteButton
          label={t(isDone ? 'management.reopenLabel' : 'management.completeLabel', { title })}
          isDone={isDone}
          onPress={completion.toggleCompletion}
        />
      )}
      <Container onPress={onPress} style={styles.main}>
        <Column gap="xs" flex={1}>
          <AppText
            variant="row"
            colour={isDone ? 'secondary' : 'text'}
            style={isDone && styles.done}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText colour="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          {children}
        </Column>
        {hasChevron && <AppIcon icon={ChevronRight} colour="secondary" />}
      </Container>
    </Row>
  );
};

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  done: { textDecorationLine: 'line-through' },
});
