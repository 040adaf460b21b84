import { MenuGroup } from '../../components/common';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../hooks/usePreferences';
import { useTranslation } from '../../hooks/useTranslation';
import { createTranslate, LANGUAGES } from '../../services/i18n';
import { DisplayCurrencyRow } from './DisplayCurrencyRow';
import { OptionMenuRow } from './OptionMenuRow';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: createTranslate(language)('settings.language.nativeName'),
}));

export function DisplaySettings() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const systemOption = {
    value: 'system',
    label: t('settings.systemDefault'),
  } as const;

  return (
    <MenuGroup title={t('settings.groups.display')}>
      <DisplayCurrencyRow />
      <OptionMenuRow
        title={t('settings.appearance.title')}
        icon="contrast-outline"
        options={[
          { ...systemOption, icon: 'phone-portrait-outline' },
          {
            value: 'light',
            label: t('settings.appearance.light'),
            icon: 'sunny-outline',
          },
          {
            value: 'dark',
            label: t('settings.appearance.dark'),
            icon: 'moon-outline',
          },
        ]}
        value={preferences.appearance}
        onSelect={(appearance) => updatePreferences({ appearance })}
      />
      <OptionMenuRow
        title={t('settings.language.title')}
        icon="language-outline"
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={preferences.language}
        onSelect={(language) => updatePreferences({ language })}
      />
    </MenuGroup>
  );
}
