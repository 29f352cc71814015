import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { TONES } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../common/AppText';
import { Notice } from './Notice';

/** `behaviour` says what the screen does offline: "queued", "readable" or "blocked". */
export const OfflineBanner = ({ behaviour = 'readable' }) => {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  const message = (
    <>
      <AppText variant="label" colour={TONES.warning.text}>
        {t('offline.title')}
      </AppText>
      {` · ${t(`offline.${behaviour}`)}`}
    </>
  );
  return <Notice role="status" icon={WifiOff} message={message} />;
};
