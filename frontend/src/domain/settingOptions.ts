import { createSearchMatcher, normalizeSearchText } from './search';

export interface SettingOption {
  value: string;
  title: string;
  subtitle: string;
}

/** Returns the options that match `query`: the selected one first, then the others by title. */
export function searchSettingOptions(
  options: SettingOption[],
  query: string,
  selectedValue: string,
): SettingOption[] {
  const isMatch = createSearchMatcher(query);
  const matches = options
    .map((option) => ({
      option,
      searchText: normalizeSearchText(`${option.title} ${option.subtitle} ${option.value}`),
    }))
    .filter(({ searchText }) => isMatch(searchText))
    // The search text is ASCII, so it needs no localeCompare, which is slow on Hermes.
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
    .map(({ option }) => option);
  return [
    ...matches.filter(({ value }) => value === selectedValue),
    ...matches.filter(({ value }) => value !== selectedValue),
  ];
}
