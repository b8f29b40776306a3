import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportAction, ImportGroup } from '../../domain/menuImport';
import { FITTED_TEXT_PROPS } from '../../styles/fontScale';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ImportFiltersProps {
  groups: ImportGroup[];
  /** Null shows every row. */
  selectedAction: ImportAction | null;
  onChange(action: ImportAction | null): void;
}

export function ImportFilters({
  groups,
  selectedAction,
  onChange,
}: ImportFiltersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderFilter({ action, rows }: ImportGroup): ReactElement {
    const isSelected = action === selectedAction;
    const label = t(`menu.import.action.${action}`, { count: rows.length });
    return (
      <Touchable
        key={action}
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={`${label}, ${rows.length}`}
        onPress={() => onChange(isSelected ? null : action)}
        style={[styles.filter, isSelected && styles.selectedFilter]}
      >
        <Text preset="amount" color={isSelected ? 'onPrimary' : 'text'} isTabular>
          {rows.length}
        </Text>
        <Text preset="badge" color={isSelected ? 'onPrimary' : 'textMuted'} {...FITTED_TEXT_PROPS}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return <Row style={styles.filters}>{groups.map(renderFilter)}</Row>;
}

const useStyles = createThemedStyles((colors) => ({
  filters: { paddingBottom: spacing.md },
  filter: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedFilter: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
