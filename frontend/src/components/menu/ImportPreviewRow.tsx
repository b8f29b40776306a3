import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/formatters';
import { describeImportRow, type ImportAction, type ImportRow } from '../../domain/menuImport';
import { useFormatters } from '../../hooks/formatters';
import { Badge, type Tone } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Fill, Row } from '../ui/Row';
import { Text } from '../ui/Text';

const BADGES_BY_ACTION: Record<ImportAction, { tone: Tone; icon: IconName }> = {
  add: { tone: 'success', icon: 'add' },
  update: { tone: 'primary', icon: 'pencil' },
  keep: { tone: 'neutral', icon: 'checkmark' },
  skip: { tone: 'warning', icon: 'alert-circle' },
};

export function ImportPreviewRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const location = t('menu.import.row', { number: row.rowNumber });
  return (
    <View accessible style={styles.row}>
      <Row>
        <Fill>
          <Text preset="caption" color="textMuted">
            {joinDetails([row.sheetName, location, row.categoryName])}
          </Text>
        </Fill>
        <Badge
          {...BADGES_BY_ACTION[row.action]}
          label={t(`menu.import.action.${row.action}`, { count: 1 })}
        />
      </Row>
      {row.name ? <Text preset="bodyStrong">{row.name}</Text> : null}
      <Text preset="caption" color={row.problem ? 'warning' : 'text'}>
        {describeImportRow(row, formatters)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 10 } });
