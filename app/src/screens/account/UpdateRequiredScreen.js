import CircleFadingArrowUp from 'lucide-react-native/icons/circle-fading-arrow-up';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { ShowlaneLogo } from '../../components/common/ShowlaneLogo';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../constants/theme';
import { useAuth } from '../../contexts/AuthContext';
import { useServices } from '../../contexts/ServicesContext';
import { SurfaceContext } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDownloadUrl } from '../../hooks/useAccount';

/** Replaces the whole app after a 426. The session and the outbox stay on the device. */
export const UpdateRequiredScreen = () => {
  const { t } = useTranslation();
  const { config } = useAuth();
  const { links } = useServices();
  const showToast = useToast();
  const downloadUrl = useAppDownloadUrl();

  const updateAction = downloadUrl && {
    label: t('updateRequired.action'),
    icon: Download,
    onPress: () =>
      links.openUrl(downloadUrl).catch(() => showToast(t('updateRequired.storeUnavailable'))),
  };

  return (
    <SurfaceContext value="dark">
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row justify="center">
            <ShowlaneLogo />
            <AppText variant="title">{t('auth.appName')}</AppText>
          </Row>
          <EmptyState
            icon={CircleFadingArrowUp}
            title={t('updateRequired.title')}
            message={t('updateRequired.message')}
            action={updateAction}
          />
          <AppText variant="caption" colour="secondary" align="center">
            {t('updateRequired.installedVersion', { version: config.appVersion })}
          </AppText>
        </ScrollView>
      </SafeAreaView>
    </SurfaceContext>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxxl },
});
