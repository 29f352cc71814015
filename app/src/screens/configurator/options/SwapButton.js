import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../../components/common/LinkButton';

export const SwapButton = ({ option, onSwap, style }) => {
  const { t } = useTranslation();
  return (
    <LinkButton
      label={t('configurator.swap')}
      aria-label={t('configurator.swapTo', { name: option.name })}
      onPress={() => onSwap(option)}
      style={style}
    />
  );
};
