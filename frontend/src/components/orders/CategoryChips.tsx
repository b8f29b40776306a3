import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { MenuSection } from '../../domain/menuRows';
import { getCategoryColor } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Chip, ChipBar } from '../ui/Chip';

// Keeps part of the previous chip visible beside the selected one.
const SCROLL_MARGIN = 150;

interface CategoryChipsProps {
  sections: MenuSection[];
  selectedSectionId: string | null;
  onSelect(sectionId: string): void;
  onAddCustomItem(): void;
}

export const CategoryChips = memo(function CategoryChips({
  sections,
  selectedSectionId,
  onSelect,
  onAddCustomItem,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const bar = useRef<ScrollView>(null);
  const offsetsBySectionId = useRef(new Map<string | null, number>());
  useEffect(() => {
    const offset = offsetsBySectionId.current.get(selectedSectionId);
    if (offset !== undefined) bar.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [selectedSectionId]);

  return (
    <ChipBar ref={bar}>
      {sections.map(({ id, name, categoryIndex }) => (
        <Chip
          key={id}
          label={name}
          icon={categoryIndex === null ? 'star' : undefined}
          leading={categoryIndex !== null && <Dot color={getCategoryColor(categoryIndex)} />}
          isSelected={id === selectedSectionId}
          onPress={() => onSelect(id)}
          onLayout={(event) => offsetsBySectionId.current.set(id, event.nativeEvent.layout.x)}
        />
      ))}
      <Chip label={t('orders.custom.title')} icon="add" onPress={onAddCustomItem} />
    </ChipBar>
  );
});
