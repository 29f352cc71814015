import { useNavigation } from '@react-navigation/native';
import { CONSENT_CHANNELS } from '@showlane/domain/prospects/consent';
import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useModelInterestName } from './useModelInterestName';

export const ProspectDetailsSection = ({ prospect, isEditable }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatPhone } = useFormatters();
  const modelName = useModelInterestName(prospect);
  const consentedChannels = CONSENT_CHANNELS.filter(({ consentField }) => prospect[consentField]);

  const valueByField = pickBy({
    phone: prospect.phone && formatPhone(prospect.phone),
    email: prospect.email,
    postal_address: prospect.postal_address,
    source: t(`prospectSources.${prospect.source}`),
    fleet_customer_id: prospect.fleet_customer_id && prospect.fleet_customer_company,
    model_interest_id: modelName,
    owner_id: prospect.owner_id !== user.id && prospect.owner_name,
    marketing:
      consentedChannels.map(({ channel }) => t(`channels.${channel}`)).join(', ') ||
      t('prospects.noConsent'),
  });

  const editAction = {
    label: t('common.edit'),
    onPress: () => navigation.navigate('ProspectForm', { prospectId: prospect.id }),
  };

  return (
    <Section title={t('prospects.details')} action={isEditable && editAction}>
      <RowGroup>
        {Object.entries(valueByField).map(([field, value]) => (
          <DetailRow key={field} label={t(`fields.${field}`)} value={value} />
        ))}
      </RowGroup>
    </Section>
  );
};
