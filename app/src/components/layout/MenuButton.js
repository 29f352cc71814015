import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../common/RoundButton';
import { MenuSheet } from './MenuSheet';

/** A header's "…" button and its MenuSheet. Falsy `items` are skipped; with none left it is hidden. */
export const MenuButton = ({ title, items }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableItems = items.filter(Boolean);
  if (availableItems.length === 0) return null;

  return (
    <>
      <RoundButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={title} items={availableItems} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};
