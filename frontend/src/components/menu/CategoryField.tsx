import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MenuCategory } from '../../api/types';
import type { ItemForm } from '../../hooks/menuItemForm';
import { getCategoryColor } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';
import { FormTextField } from '../ui/TextField';

const SUGGESTED_CATEGORIES = ['starters', 'mains', 'desserts', 'drinks'] as const;

interface CategoryFieldProps {
  form: ItemForm;
  categories: MenuCategory[];
}

export function CategoryField({ form, categories }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const selection = useWatch({ control: form.control, name: 'category' });
  const suggestedNames = SUGGESTED_CATEGORIES.map((key) =>
    t(`menu.suggestedCategories.${key}`),
  ).filter((name) => categories.every((category) => category.name !== name));

  function selectCategory(id: string | null, name: string): void {
    form.setValue('category', { id, name }, { shouldDirty: true });
    form.clearErrors('category');
  }

  return (
    <FormSection title={t('menu.category.label')}>
      {categories.length > 0 && (
        <Row isWrapping>
          {categories.map(({ id, name }, categoryIndex) => (
            <Chip
              key={id}
              label={name}
              leading={<Dot color={getCategoryColor(categoryIndex)} />}
              isSelected={id === selection.id}
              onPress={() => selectCategory(id, name)}
            />
          ))}
          <Chip
            label={t('menu.category.new')}
            icon="add"
            isSelected={selection.id === null}
            onPress={() => selectCategory(null, '')}
          />
        </Row>
      )}
      {selection.id === null && (
        <>
          <FormTextField
            control={form.control}
            name="category.name"
            label={t('menu.category.name')}
            isLabelInside
            isWrapping
            autoFocus={selection.name === ''}
          />
          <Row isWrapping>
            {suggestedNames.map((name) => (
              <Chip
                key={name}
                label={name}
                isSelected={name === selection.name}
                onPress={() => selectCategory(null, name)}
              />
            ))}
          </Row>
        </>
      )}
    </FormSection>
  );
}
