import { AppText } from './AppText';
import { SearchInput, type SearchInputProps } from './SearchInput';
import { TopPanel } from './TopPanel';

interface SearchPanelProps extends SearchInputProps {
  title: string;
}

/** The top panel of a tab that holds a searchable list. */
export function SearchPanel({ title, ...inputProps }: SearchPanelProps) {
  return (
    <TopPanel>
      <AppText
        role="heading"
        variant="headlineMedium"
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      <SearchInput {...inputProps} />
    </TopPanel>
  );
}
