import { useNavigation } from '@react-navigation/native';
import { brandingSchema } from '@showlane/domain/accounts/organisationSchemas';
import { colourField } from '@showlane/domain/validation/fields';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { FormLoader } from '../../../components/forms/FormLoader';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useOrganisation, useSaveBranding } from '../../../hooks/useOrganisations';
import { AccentColourField } from './AccentColourField';
import { BrandPreview } from './BrandPreview';
import { LogoField } from './LogoField';

const INHERITED_VALUES = { name: '', accent_colour: '', logo_id: null };

/** Applies the form's complete values over the inherited ones. */
const resolveBranding = (values, inherited) => ({
  name: values.name.trim() || inherited.name,
  accent_colour: colourField.safeParse(values.accent_colour).data ?? inherited.accent_colour,
  logo_id: values.logo_id ?? inherited.logo_id,
});

const BrandingForm = ({ organisation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const saveMutation = useSaveBranding(organisation.id);
  const form = useAppForm({
    schema: brandingSchema,
    defaultValues: { ...INHERITED_VALUES, ...organisation.branding },
    onSubmit: saveMutation.mutateAsync,
    onSaved: () => {
      showToast(t('branding.saved'));
      navigation.goBack();
    },
  });
  const inherited = organisation.inherited_branding;
  const branding = resolveBranding(useWatch({ control: form.control }), inherited);

  return (
    <FormScreen
      form={form}
      title={t('branding.title')}
      subtitle={organisation.name}
      submitLabel={t('branding.save')}
    >
      <BrandPreview branding={branding} />
      <AppText colour="secondary">
        {t(`branding.scopes.${organisation.level}`, { parentName: organisation.parent_name })}
      </AppText>
      <TextField
        control={form.control}
        name="name"
        label={t('branding.name')}
        placeholder={inherited.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <AccentColourField control={form.control} inheritedColour={inherited.accent_colour} />
      <LogoField control={form.control} />
    </FormScreen>
  );
};

/** Edits the branding of `orgId`, by default that of the administrator's own organisation. */
export const BrandingScreen = ({ route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const organisationQuery = useOrganisation(route.params?.orgId ?? user.org_id);

  return (
    <FormLoader query={organisationQuery} title={t('branding.title')}>
      {(organisation) => <BrandingForm organisation={organisation} />}
    </FormLoader>
  );
};
