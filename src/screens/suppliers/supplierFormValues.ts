import type { PaymentMethod, SupplierRequest } from '../../store/api/generated';
import { getAssetNetwork, getAssetSymbol } from '../../utils/assets';
import { normalizeBic, normalizeIban } from '../../utils/bankIdentifiers';
import { groupIdentifier } from '../../utils/identifiers';
import { removeSpacing } from '../../utils/walletAddress';

export interface SupplierFormValues {
  name: string;
  country: string;
  currency: string;
  methods: PaymentMethod | 'both';
  defaultMethod: PaymentMethod;
  accountType: 'iban' | 'accountNumber';
  iban: string;
  accountNumber: string;
  swift: string;
  city: string;
  addressLine: string;
  address: string;
  /** An asset ID, which holds both the stablecoin and the network. */
  walletAsset: string;
}

export function toFormValues(
  supplier: Partial<SupplierRequest>,
): SupplierFormValues {
  const {
    method = 'bank',
    iban,
    accountNumber,
    address,
    stablecoin,
    network,
  } = supplier;
  return {
    name: supplier.name ?? '',
    country: supplier.country ?? '',
    currency: supplier.currency ?? '',
    methods: address && (iban || accountNumber) ? 'both' : method,
    defaultMethod: method,
    accountType: accountNumber ? 'accountNumber' : 'iban',
    iban: groupIdentifier(iban ?? ''),
    accountNumber: accountNumber ?? '',
    swift: supplier.swift ?? '',
    city: supplier.city ?? '',
    addressLine: supplier.addressLine ?? '',
    address: address ?? '',
    walletAsset: stablecoin && network ? `${stablecoin}:${network}` : '',
  };
}

/** Leaves out the identifiers of hidden fields, which keep what the user typed. */
export function toSupplierRequest(values: SupplierFormValues): SupplierRequest {
  const { methods, accountType, walletAsset } = values;
  const bankDetails = {
    iban: accountType === 'iban' ? normalizeIban(values.iban) : null,
    accountNumber:
      accountType === 'accountNumber' ? values.accountNumber : null,
    swift: normalizeBic(values.swift) || null,
  };
  const walletDetails = {
    address: removeSpacing(values.address),
    stablecoin: getAssetSymbol(walletAsset),
    network: getAssetNetwork(walletAsset),
  };
  return {
    name: values.name.trim(),
    country: values.country,
    currency: values.currency,
    method: methods === 'both' ? values.defaultMethod : methods,
    city: values.city.trim() || null,
    addressLine: values.addressLine.trim() || null,
    ...(methods !== 'crypto' && bankDetails),
    ...(methods !== 'bank' && walletDetails),
  };
}
