import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../domain/locale';
import { useUpdateRestaurant } from '../../hooks/restaurants';
import { useMembership } from '../../hooks/services';
import { LANGUAGES } from '../../i18n';
import { showErrorToast } from '../../stores/toastStore';
import { ListCard } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { SheetContent } from '../ui/SheetContent';

export function TicketLanguageSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { restaurant } = useMembership();
  const updateRestaurant = useUpdateRestaurant();
  const pendingLanguage = updateRestaurant.isPending && updateRestaurant.variables.language;
  return (
    <SheetContent
      title={t('settings.ticketLanguage.title')}
      subtitle={t('settings.ticketLanguage.hint')}
    >
      <ListCard>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === restaurant.language}
            isLoading={language === pendingLanguage}
            onPress={() =>
              updateRestaurant.mutate({ language }, { onSuccess: onClose, onError: showErrorToast })
            }
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}
