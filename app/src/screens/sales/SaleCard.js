import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { AppIcon } from '../../components/common/AppIcon';
import { Card } from '../../components/common/Card';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { CarSummary } from './CarSummary';
import { RegistrationLabel } from './RegistrationLabel';

export const SaleCard = ({ sale, title, caption }) => {
  const navigation = useNavigation();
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
      <RegistrationLabel sale={sale} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.md, justifyContent: 'space-between' },
});
