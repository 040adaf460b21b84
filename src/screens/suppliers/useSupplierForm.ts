import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import { useSubmitError } from '../../hooks/useSubmitError';
import { useTranslation } from '../../hooks/useTranslation';
import { isApiError } from '../../services/apiError';
import {
  type SupplierRequest,
  type SupplierResponse,
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
} from '../../store/api/generated';
import type { SimilarAddress } from './SimilarAddressSheet';
import {
  type SupplierFormValues,
  toFormValues,
  toSupplierRequest,
} from './supplierFormValues';

interface SupplierFormOptions {
  /** A saved supplier, or the initial values of a new one. */
  supplier: Partial<SupplierResponse>;
  onSaved: (supplier: SupplierResponse) => void;
}

export function useSupplierForm({ supplier, onSaved }: SupplierFormOptions) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const [createSupplier] = useCreateSupplierMutation();
  const [updateSupplier] = useUpdateSupplierMutation();
  const [similarAddress, setSimilarAddress] = useState<SimilarAddress | null>(
    null,
  );
  const form = useForm<SupplierFormValues>({
    defaultValues: toFormValues(supplier),
    mode: 'onTouched',
  });
  const { submitError, setSubmitError } = useSubmitError(form, {
    network: 'walletAsset',
    stablecoin: 'walletAsset',
  });

  async function saveSupplier(supplierRequest: SupplierRequest) {
    setSimilarAddress(null);
    try {
      const request = supplier.id
        ? updateSupplier({ supplierId: supplier.id, supplierRequest })
        : createSupplier({ supplierRequest });
      const savedSupplier = await request.unwrap();
      snackbar.showMessage(t('suppliers.saved', { name: savedSupplier.name }));
      onSaved(savedSupplier);
    } catch (error) {
      if (isApiError(error) && error.code === 'similar_address') {
        setSimilarAddress({
          supplierName: String(error.details.supplierName),
          savedAddress: String(error.details.savedAddress),
          newAddress: String(supplierRequest.address),
        });
      } else {
        setSubmitError(error);
      }
    }
  }

  return {
    form,
    submitError,
    similarAddress,
    dismissSimilarAddress: () => setSimilarAddress(null),
    submitForm: form.handleSubmit((values) =>
      saveSupplier(toSupplierRequest(values)),
    ),
    submitSimilarAddress: form.handleSubmit((values) =>
      saveSupplier({ ...toSupplierRequest(values), allowSimilarAddress: true }),
    ),
  };
}
