import { updateSaleSchema } from '@showlane/domain/sales/saleSchemas';
import { useToast } from '../../contexts/ToastContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useUpdateSale } from '../../hooks/useSales';

/** A sheet's form over the fields of `sale` that `defaultValues` names. */
export function useSaleForm(sale, { defaultValues, successMessage, onClose }) {
  const showToast = useToast();
  const { mutateAsync: updateSale } = useUpdateSale(sale.id);
  return useAppForm({
    schema: updateSaleSchema,
    defaultValues,
    onSubmit: updateSale,
    onSaved: () => {
      showToast(successMessage);
      onClose();
    },
  });
}
