import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_TITLE_WIDTH = 88;

export interface RowContentProps {
  title: string;
  titleTone?: Tone;
  titleVariant?: 'bodyLarge' | 'titleMedium';
  subtitle?: string | null;
  /** A third line, which is never truncated. */
  footnote?: string | null;
  /** Truncates the title and the subtitle. By default they wrap. */
  maxLines?: number;
  leading?: ReactNode;
  /** Moves below the title when both do not fit side by side. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** The layout that list rows, menu rows and balance cards share. */
export function RowContent({
  title,
  titleTone,
  titleVariant = 'bodyLarge',
  subtitle,
  footnote,
  maxLines,
  leading,
  trailing,
  hasChevron,
}: RowContentProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.container}>
      {leading}
      <View style={styles.body}>
        <View
          style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          <AppText
            variant={titleVariant}
            tone={titleTone}
            numberOfLines={maxLines}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="bodySmall"
              tone="textSecondary"
              numberOfLines={maxLines}
            >
              {subtitle}
            </AppText>
          ) : null}
          {footnote ? (
            <AppText variant="bodySmall" tone="textSecondary">
              {footnote}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && (
        <Icon name="chevron-forward" size={18} tone="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
