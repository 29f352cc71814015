import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { LinkButton } from '../../components/common/LinkButton';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getUserName } from '../../utils/getUserName';
import { joinDetails } from '../../utils/joinDetails';
import { CarSummary } from './CarSummary';
import { RegistrationLabel } from './RegistrationLabel';

/** Opens `sale`. With `onRegister`, one that awaits its registration also offers to set the date. */
export const SaleCard = ({ sale, title, caption, onRegister }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatMoney } = useFormatters();

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Sale', { saleId: sale.id })}
        style={styles.summary}
      >
        <CarSummary
          car={sale}
          title={title}
          caption={joinDetails(caption, sale.user_id !== user.id && getUserName(sale.user_name))}
          price={formatMoney(sale.amount)}
          trailing={<AppIcon icon={ChevronRight} colour="secondary" />}
        />
      </Touchable>
      <Divider />
      <Row style={styles.footer}>
        <Column flex={1}>
          <RegistrationLabel sale={sale} />
        </Column>
        {onRegister && !sale.registered_at && (
          <LinkButton
            label={t('sales.setDate')}
            aria-label={t('sales.setDateFor', { name: title })}
            onPress={onRegister}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  summary: { flexGrow: 1, paddingVertical: SPACING.md },
  footer: { minHeight: TOUCH_TARGET_SIZE },
});
