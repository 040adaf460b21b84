import type { SupplierResponse } from '../../../src/store/api/generated';
import { matchesSearch } from '../../../src/utils/text';
import { ErrorResponse, type InMemoryServer } from '../InMemoryServer';
import { createSupplier } from '../records/payments';

interface SupplierRecords {
  items: SupplierResponse[];
}

export function addSupplierRoutes(server: InMemoryServer): SupplierRecords {
  const records = { items: [createSupplier()] };
  let lastSupplierNumber = records.items.length;

  function getSupplier(supplierId: string): SupplierResponse {
    const supplier = records.items.find(({ id }) => id === supplierId);
    if (!supplier) {
      throw new ErrorResponse(404, 'not_found');
    }
    return supplier;
  }

  server.setHandler('listSuppliers', ({ search = '', iban }) => ({
    items: records.items.filter(
      (supplier) =>
        matchesSearch(supplier.name, search) &&
        (!iban || supplier.iban === iban),
    ),
    nextCursor: null,
  }));
  server.setHandler('getSupplier', ({ supplierId }) => getSupplier(supplierId));
  server.setHandler('createSupplier', ({ supplierRequest }) => {
    lastSupplierNumber += 1;
    const supplier = createSupplier({
      iban: null,
      ...supplierRequest,
      id: `supplier-${lastSupplierNumber}`,
    });
    records.items.push(supplier);
    return supplier;
  });
  server.setHandler('updateSupplier', ({ supplierId, supplierRequest }) =>
    Object.assign(getSupplier(supplierId), supplierRequest),
  );
  server.setHandler('deleteSupplier', ({ supplierId }) => {
    records.items = records.items.filter(({ id }) => id !== supplierId);
  });

  return records;
}
