import { useContext } from 'react';

import { LocaleContext } from '../context/LocaleProvider';

export function useTranslation() {
  return useContext(LocaleContext);
}
