import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MenuSection } from '../../domain/menuRows';
import { getCategoryColor } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Chip, ChipBar } from '../ui/Chip';

// Keeps part of the previous chip visible beside the selected one.
const SCROLL_MARGIN_POINTS = 150;

interface CategoryChipsProps {
  sections: MenuSection[];
  selectedSectionId: string;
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
  const animated = !useReducedMotion();
  const bar = useRef<ScrollView>(null);
  const offsetsBySectionId = useRef(new Map<string, number>());
  useEffect(() => {
    const offset = offsetsBySectionId.current.get(selectedSectionId);
    if (offset !== undefined)
      bar.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN_POINTS), animated });
  }, [animated, selectedSectionId]);
  const storeOffset = useCallback(
    (sectionId: string, offset: number) => offsetsBySectionId.current.set(sectionId, offset),
    [],
  );

  return (
    <ChipBar ref={bar}>
      {sections.map((section) => (
        <SectionChip
          key={section.id}
          section={section}
          isSelected={section.id === selectedSectionId}
          onSelect={onSelect}
          onMeasure={storeOffset}
        />
      ))}
      <Chip label={t('orders.custom.title')} icon="add" onPress={onAddCustomItem} />
    </ChipBar>
  );
});

interface SectionChipProps {
  section: MenuSection;
  isSelected: boolean;
  onSelect(sectionId: string): void;
  onMeasure(sectionId: string, offset: number): void;
}

const SectionChip = memo(function SectionChip({
  section: { id, name, categoryIndex },
  isSelected,
  onSelect,
  onMeasure,
}: SectionChipProps): ReactElement {
  return (
    <Chip
      label={name}
      icon={categoryIndex === null ? 'star' : undefined}
      leading={categoryIndex !== null && <Dot color={getCategoryColor(categoryIndex)} />}
      isSelected={isSelected}
      isSingleLine
      onPress={() => onSelect(id)}
      onLayout={(event) => onMeasure(id, event.nativeEvent.layout.x)}
    />
  );
});
