import { useCatalogue } from '../../hooks/useCatalogue';

/** The catalogue names a model chosen offline; the server names one that is no longer sold. */
export function useModelInterestName(prospect) {
  const model = useCatalogue().data?.models.find(({ id }) => id === prospect.model_interest_id);
  return prospect.model_interest_id && (model?.name ?? prospect.model_interest_name);
}
