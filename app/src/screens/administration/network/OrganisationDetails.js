import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { BrandLogo } from '../../../components/branding/BrandLogo';
import { DetailRow } from '../../../components/common/DetailRow';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatTimeZone } from './formatTimeZone';

function getBrandingSource({ branding, parent_id: parentId }) {
  if (!isEmpty(branding)) return 'own';
  return parentId ? 'inherited' : 'standard';
}

export const OrganisationDetails = ({ organisation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormatters();
  const { id, code, phone, postal_address: address, parent_name: parentName } = organisation;
  const branding = { ...organisation.inherited_branding, ...organisation.branding };

  return (
    <>
      <Section title={t('network.details')}>
        <RowGroup>
          {address && <DetailRow label={t('network.address')} value={address} />}
          {phone && <DetailRow label={t('network.phone')} value={formatPhone(phone)} />}
          <DetailRow label={t('network.timeZone')} value={formatTimeZone(organisation.time_zone)} />
          {code && <DetailRow label={t('network.code')} value={code} />}
        </RowGroup>
      </Section>
      <Section title={t('branding.title')}>
        <RowGroup>
          <ListRow
            title={branding.name}
            subtitle={t(`branding.sources.${getBrandingSource(organisation)}`, { parentName })}
            leading={<BrandLogo branding={branding} />}
            hasChevron
            onPress={() => navigation.push('Branding', { orgId: id })}
          />
        </RowGroup>
      </Section>
    </>
  );
};
