import { Card, ExplanationList } from '../../components/common';
import { useTranslation } from '../../hooks/useTranslation';

const TOPICS = [
  { name: 'backup', icon: 'key-outline' },
  { name: 'secrecy', icon: 'lock-closed-outline' },
  { name: 'privacy', icon: 'eye-off-outline' },
] as const;

export function PhraseAdvice() {
  const { t } = useTranslation();
  const items = TOPICS.map(({ name, icon }) => ({
    icon,
    title: t(`wallet.phrase.${name}.title`),
    text: t(`wallet.phrase.${name}.text`),
  }));

  return (
    <Card>
      <ExplanationList items={items} />
    </Card>
  );
}
