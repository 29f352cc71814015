import Database from 'lucide-react-native/icons/database';
import Palette from 'lucide-react-native/icons/palette';
import { BrandingScreen } from '../../screens/administration/branding/BrandingScreen';
import { OrganisationDetailScreen } from '../../screens/administration/network/OrganisationDetailScreen';
import { OrganisationFormScreen } from '../../screens/administration/network/OrganisationFormScreen';
import { ImportRunScreen } from '../../screens/administration/referenceData/ImportRunScreen';
import { ReferenceDataScreen } from '../../screens/administration/referenceData/ReferenceDataScreen';
import { UserDetailScreen } from '../../screens/administration/users/UserDetailScreen';
import { UserFormScreen } from '../../screens/administration/users/UserFormScreen';

export const ADMINISTRATION_ROUTES = [
  { name: 'UserDetail', component: UserDetailScreen },
  { name: 'UserForm', component: UserFormScreen },
  { name: 'OrganisationDetail', component: OrganisationDetailScreen, keepsTabBar: true },
  { name: 'OrganisationForm', component: OrganisationFormScreen },
  {
    name: 'ReferenceData',
    component: ReferenceDataScreen,
    menu: {
      group: 'administration',
      icon: Database,
      tone: 'teal',
      titleKey: 'referenceData.title',
      descriptionKey: 'referenceData.menuDescription',
      permission: 'administer',
    },
  },
  { name: 'ImportRun', component: ImportRunScreen },
  {
    name: 'Branding',
    component: BrandingScreen,
    menu: {
      group: 'administration',
      icon: Palette,
      tone: 'violet',
      titleKey: 'branding.title',
      descriptionKey: 'branding.menuDescription',
      permission: 'administer',
    },
  },
];
