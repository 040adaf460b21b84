import type { PaymentOption } from '../store/api/generated';

/** What tells one way to pay a supplier from another. */
export interface RouteIdentity {
  rail: string | null;
  fromAsset: string;
  toAsset: string;
}

export function getOptionKey({
  rail,
  fromAsset,
  toAsset,
}: RouteIdentity): string {
  return `${rail}/${fromAsset}/${toAsset}`;
}

/** Prefers an option with both assets, then one that pays toAsset, then the supplier's default. */
export function selectInitialOption(
  options: PaymentOption[],
  fromAsset?: string,
  toAsset?: string,
): PaymentOption {
  const targetOptions = options.filter((option) => option.toAsset === toAsset);
  return (
    targetOptions.find((option) => option.fromAsset === fromAsset) ??
    targetOptions[0] ??
    options[0]
  );
}
