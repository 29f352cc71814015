import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';
import { ProspectActions } from '../pipeline/ProspectActions';
import { StatusProgress } from './StatusProgress';
import { useModelInterestName } from './useModelInterestName';

const MAX_TITLE_LENGTH = 32;

export const ProspectHero = ({ prospect, hasName }) => {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const modelName = useModelInterestName(prospect);
  const name = getCustomerName(prospect.name);
  const summary = joinDetails(
    prospect.phone && formatPhone(prospect.phone),
    t(`prospectSources.${prospect.source}`),
    modelName && t('prospects.interestedIn', { model: modelName }),
  );

  return (
    <>
      {hasName && (
        <View>
          <AppText role="heading" variant={name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}>
            {name}
          </AppText>
          <AppText colour="secondary">{summary}</AppText>
        </View>
      )}
      {!prospect.duplicate_of_id && <StatusProgress prospect={prospect} />}
      <ProspectActions prospect={prospect} />
    </>
  );
};
