import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getUserName } from '../../utils/getUserName';
import { CarSummary } from './CarSummary';
import { RegistrationLabel } from './RegistrationLabel';

export const SaleCard = ({ sale, title, caption }) => {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatMoney } = useFormatters();
  return (
    <Card onPress={() => navigation.navigate('Sale', { saleId: sale.id })} style={styles.card}>
      <CarSummary
        car={sale}
        title={title}
        caption={caption}
        price={formatMoney(sale.amount)}
        trailing={<AppIcon icon={ChevronRight} colour="secondary" />}
      />
      <Row gap="xs" justify="space-between" style={styles.footer}>
        <RegistrationLabel sale={sale} />
        {sale.user_id !== user.id && (
          <AppText variant="caption" colour="secondary">
            {getUserName(sale.user_name)}
          </AppText>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md, justifyContent: 'space-between' },
  footer: { flexWrap: 'wrap' },
});
