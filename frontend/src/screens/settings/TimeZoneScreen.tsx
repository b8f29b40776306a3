import type { ReactElement } from 'react';
import { SettingPicker } from '../../components/settings/SettingPicker';
import { joinDetails } from '../../domain/formatters';
import { useTimeZonesQuery } from '../../hooks/regionalData';

export function TimeZoneScreen(): ReactElement {
  return (
    <SettingPicker
      settingName="timeZone"
      itemsQuery={useTimeZonesQuery()}
      getOption={({ id, city, country, utcOffset }) => ({
        value: id,
        title: city,
        subtitle: joinDetails([country, utcOffset]),
      })}
    />
  );
}
