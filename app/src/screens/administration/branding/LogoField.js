import { MAX_LOGO_MEGABYTES, MAX_LOGO_SIDE_PIXELS } from '@showlane/domain/accounts/branding';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { LinkButton } from '../../../components/common/LinkButton';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Row } from '../../../components/layout/Row';
import { useUploadLogo } from '../../../hooks/useOrganisations';
import { describeError } from '../../../utils/describeError';

/** Uploads a picked image at once, so that the preview shows it and a refusal shows here. */
export const LogoField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'logo_id' });
  const { ref, value: logoId, onChange } = field;
  const uploadMutation = useUploadLogo();

  const handleChoosePress = () =>
    uploadMutation.mutate(undefined, { onSuccess: (logo) => logo && onChange(logo.id) });

  return (
    <FieldFrame
      label={t('branding.logo')}
      hint={t('branding.logoHint', { megabytes: MAX_LOGO_MEGABYTES, pixels: MAX_LOGO_SIDE_PIXELS })}
      error={fieldState.error}
      focusRef={ref}
    >
      <ErrorNotice message={uploadMutation.error && describeError(uploadMutation.error)} />
      <Row gap="lg">
        <AppButton
          label={t(logoId ? 'branding.replaceLogo' : 'branding.chooseLogo')}
          icon={ImagePlus}
          variant="secondary"
          isBusy={uploadMutation.isPending}
          onPress={handleChoosePress}
        />
        {logoId && (
          <LinkButton
            label={t('branding.removeLogo')}
            colour="danger"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
};
