import {
  Card,
  IconBadge,
  type IconName,
  AppText,
  RowContent,
  Screen,
} from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';
import type { Translations } from '../../locales/en';

const NOTICES: {
  name: keyof Translations['legal']['notices'];
  icon: IconName;
}[] = [
  { name: 'provider', icon: 'business-outline' },
  { name: 'digitalAssets', icon: 'pulse-outline' },
  { name: 'custody', icon: 'key-outline' },
  { name: 'vaults', icon: 'trending-up-outline' },
  { name: 'advice', icon: 'chatbubble-ellipses-outline' },
  { name: 'availability', icon: 'globe-outline' },
];

export function LegalScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal.title')}>
      {NOTICES.map(({ name, icon }) => (
        <Card key={name}>
          <RowContent
            title={t(`legal.notices.${name}.title`)}
            titleVariant="titleMedium"
            leading={<IconBadge icon={icon} variant="tile" size={36} />}
          />
          <AppText tone="textSecondary">
            {t(`legal.notices.${name}.text`)}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}
