import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/AuthContext';
import { useServices } from '../contexts/ServicesContext';
import {
  createOrganisation,
  fetchAllOrganisations,
  fetchOrganisation,
  fetchTimeZones,
  replaceBranding,
  updateOrganisation,
  uploadLogo,
} from '../services/api/organisationApi';

/** `data` lists the whole network by name. */
export function useOrganisations() {
  const api = useApi();
  return useQuery({
    queryKey: ['organisations', 'list'],
    queryFn: () => fetchAllOrganisations(api),
  });
}

export function useOrganisation(id) {
  const api = useApi();
  return useQuery({
    queryKey: ['organisations', 'detail', id],
    queryFn: () => fetchOrganisation(api, id),
    enabled: Boolean(id),
  });
}

/** `data` lists IANA time zone names. */
export function useTimeZones() {
  const api = useApi();
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: () => fetchTimeZones(api),
    select: (page) => page.items,
    staleTime: Infinity,
    meta: { ignoresWrites: true },
  });
}

export function useCreateOrganisation() {
  const api = useApi();
  return useMutation({ mutationFn: (organisation) => createOrganisation(api, organisation) });
}

export function useUpdateOrganisation(id) {
  const api = useApi();
  return useMutation({ mutationFn: (changes) => updateOrganisation(api, id, changes) });
}

export function useSaveBranding(id) {
  const api = useApi();
  return useMutation({ mutationFn: (branding) => replaceBranding(api, id, branding) });
}

/** Its mutation opens the image picker and resolves to the stored logo, or null if cancelled. */
export function useUploadLogo() {
  const api = useApi();
  const { imagePicker } = useServices();
  return useMutation({
    mutationFn: async () => {
      const image = await imagePicker.pickImage();
      return image && uploadLogo(api, image);
    },
  });
}
