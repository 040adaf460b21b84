import { StyleSheet, View } from 'react-native';

import { AppText, Card, Touchable } from '../../components/common';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, sizes, spacing } from '../../styles/theme';
import type { PhraseQuestion } from './phraseQuestions';

interface PhraseQuestionCardProps {
  question: PhraseQuestion;
  selectedWord: string | undefined;
  onSelect: (word: string) => void;
}

export function PhraseQuestionCard({
  question: { position, options },
  selectedWord,
  onSelect,
}: PhraseQuestionCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Card role="radiogroup" style={styles.card}>
      <AppText role="heading" variant="titleSmall">
        {t('wallet.create.wordQuestion', { position })}
      </AppText>
      <View style={styles.options}>
        {options.map((word) => {
          const isSelected = word === selectedWord;
          return (
            <Touchable
              key={word}
              role="radio"
              aria-label={t('wallet.phrase.word', { position, word })}
              aria-checked={isSelected}
              onPress={() => onSelect(word)}
              style={[
                styles.option,
                {
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.background,
                },
              ]}
            >
              <AppText
                variant="titleSmall"
                tone={isSelected ? 'onPrimary' : 'text'}
              >
                {word}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
