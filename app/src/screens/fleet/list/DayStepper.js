import { addDaysToDate } from '@showlane/domain/common/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LinkButton } from '../../../components/common/LinkButton';
import { RoundButton } from '../../../components/common/RoundButton';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';

export const DayStepper = ({ date, currentDate, onChange }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();

  return (
    <Row gap="sm">
      <RoundButton
        icon={ChevronLeft}
        label={t('fleet.day.previous')}
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <RoundButton
        icon={ChevronRight}
        label={t('fleet.day.next')}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
      <AppText role="heading" variant="row" style={styles.date}>
        {formatWeekdayDate(date)}
      </AppText>
      <LinkButton label={t('fleet.day.today')} onPress={() => onChange(currentDate)} />
    </Row>
  );
};

const styles = StyleSheet.create({
  date: { flex: 1, paddingLeft: SPACING.xs },
});
