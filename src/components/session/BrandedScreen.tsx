import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { Tone } from '../../styles/theme';
import { BrandMark, IconBadge, type IconName, Screen } from '../common';
import { PageHeading, type PageHeadingProps } from './PageHeading';

const COMPACT_WINDOW_HEIGHT = 700;

interface BrandedScreenProps extends PageHeadingProps {
  /** Replaces the brand mark. */
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
  footer?: ReactNode;
  onBack?: () => void;
}

/** A centered mark and heading above the content. The mark is hidden while the keyboard is open. */
export function BrandedScreen({
  title,
  subtitle,
  icon,
  tone,
  children,
  footer,
  onBack,
}: BrandedScreenProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const markSize =
    useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 52 : 84;
  const mark = icon ? (
    <IconBadge icon={icon} tone={tone} size={markSize} />
  ) : (
    <BrandMark size={markSize} />
  );

  return (
    <Screen footer={footer} onBack={onBack} contentStyle={styles.content}>
      {!isKeyboardVisible && <View style={styles.mark}>{mark}</View>}
      <PageHeading title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  mark: { alignSelf: 'center' },
});
