import type { ReactElement } from 'react';
import { SettingPicker } from '../../components/settings/SettingPicker';
import { useCurrenciesQuery } from '../../hooks/regionalData';

export function CurrencyScreen(): ReactElement {
  return (
    <SettingPicker
      settingName="currency"
      itemsQuery={useCurrenciesQuery()}
      getOption={({ code, name }) => ({ value: code, title: name, subtitle: code })}
    />
  );
}
