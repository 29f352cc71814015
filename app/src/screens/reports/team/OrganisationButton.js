import { useNavigation, useRoute } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { OptionSheet } from '../../../components/forms/OptionSheet';
import { useOrganisationOptions } from '../useOrganisationOptions';

/** Narrows the screen's report to a region or dealer. Hidden when there is none to choose. */
export const OrganisationButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const options = useOrganisationOptions();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 1) return null;

  const selectedOption = options.find(({ value }) => value === params?.orgId) ?? options[0];

  return (
    <>
      <RoundButton
        icon={SlidersHorizontal}
        label={t('reports.organisation')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('reports.organisation')}
          options={options}
          value={selectedOption.value}
          onSelect={(orgId) => navigation.setParams({ orgId, path: undefined })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
