import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/formatters';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, spacing } from '../../styles/theme';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const PRICE_COLUMN_INDEX = 2;

/** Explains the import with an example of a file. */
export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const exampleRows = [
    [t('menu.category.label'), t('common.name'), t('common.price')],
    [t('menu.suggestedCategories.starters'), t('menu.import.example.starter'), formatMoney(1000)],
    [t('menu.suggestedCategories.mains'), t('menu.import.example.main'), formatMoney(2900)],
    [t('menu.suggestedCategories.drinks'), t('menu.import.example.drink'), formatMoney(500)],
  ];
  const exampleTable = (
    <View style={styles.table}>
      <ListCard>
        {exampleRows.map((cells, rowIndex) => (
          <Row key={rowIndex} style={[styles.row, rowIndex === 0 && styles.headerRow]}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                preset={rowIndex === 0 ? 'label' : 'caption'}
                style={columnIndex === PRICE_COLUMN_INDEX ? styles.priceCell : styles.cell}
                {...FITTED_TEXT_PROPS}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </ListCard>
    </View>
  );
  return (
    <EmptyState
      illustration={exampleTable}
      title={t('menu.import.guideTitle')}
      message={t('menu.import.guideMessage')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { width: '100%', maxWidth: 320 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  headerRow: { backgroundColor: colors.primarySoft },
  cell: { flex: 4 },
  priceCell: { flex: 3, textAlign: 'right' },
}));
