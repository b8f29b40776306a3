import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '../../api/types';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { UnsentWorkBanner } from '../../components/settings/UnsentWorkBanner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useAppServices } from '../../hooks/services';
import { createOrdersStore, listUnsentTableLabels } from '../../stores/ordersStore';

/** Follows a removal, or leaving the restaurant. */
export function MembershipEndedScreen({
  member,
  restaurant,
  onContinue,
}: Membership & { onContinue(): void }): ReactElement {
  const { t } = useTranslation();
  const { adapters, queryStorage } = useAppServices();
  const [tableLabels] = useState(() =>
    listUnsentTableLabels(createOrdersStore(adapters.storage, member).getState()),
  );
  // The next restaurant must not inherit this one's tables, menu or ETags.
  useEffect(() => queryStorage.clearRestaurantQueries(), [queryStorage]);

  return (
    <BrandScreen
      title={t('auth.ended.title')}
      message={t('auth.ended.message', { restaurant: restaurant.name })}
    >
      <UnsentWorkBanner tableLabels={tableLabels} message={t('auth.unsentWork.tellColleague')} />
      <Text color="textMuted" isCentered>
        {t('auth.ended.hint', { email: member.email })}
      </Text>
      <Button label={t('auth.ended.continue')} onPress={onContinue} />
    </BrandScreen>
  );
}
