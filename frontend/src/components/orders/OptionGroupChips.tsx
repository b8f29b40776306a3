import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineOption, OptionGroup } from '../../api/types';
import { useFormatters } from '../../hooks/formatters';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { FormSection } from '../ui/Section';

interface OptionGroupChipsProps {
  group: OptionGroup;
  selectedOptions: LineOption[];
  /** The waiter tried to save without a choice from this required group. */
  isMissing: boolean;
  onToggle(choiceId: string): void;
}

export function OptionGroupChips({
  group,
  selectedOptions,
  isMissing,
  onToggle,
}: OptionGroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requirementKey = group.allowsMultiple
    ? 'orders.options.chooseAny'
    : 'orders.options.chooseOne';
  const badge = (
    <Badge
      label={t(group.isRequired ? requirementKey : 'orders.options.optional')}
      tone={isMissing ? 'danger' : 'neutral'}
    />
  );
  return (
    <FormSection title={group.name} accessory={badge}>
      <Row isWrapping>
        {group.choices.map(({ id, name, priceCents }) => (
          <Chip
            key={id}
            role={group.allowsMultiple ? 'checkbox' : 'radio'}
            label={priceCents > 0 ? `${name} +${formatMoney(priceCents)}` : name}
            isSelected={selectedOptions.some((option) => option.id === id)}
            onPress={() => onToggle(id)}
          />
        ))}
      </Row>
    </FormSection>
  );
}
