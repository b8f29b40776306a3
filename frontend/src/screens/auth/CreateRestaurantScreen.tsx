import { getCalendars, getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AccountActions } from '../../components/auth/AccountActions';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/ErrorText';
import { Text } from '../../components/ui/Text';
import { FormTextField } from '../../components/ui/TextField';
import { createTextRule, restaurantNameRule } from '../../domain/fieldRules';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits';
import { useAppLocale } from '../../hooks/deviceSettings';
import { useValidatedForm } from '../../hooks/forms';
import { useCreateRestaurant } from '../../hooks/restaurants';

const restaurantSchema = z.object({
  name: restaurantNameRule,
  managerName: createTextRule(MAX_DISPLAY_NAME_LENGTH, 0),
});

export function CreateRestaurantScreen({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { language } = useAppLocale();
  const createRestaurant = useCreateRestaurant();
  const form = useValidatedForm({
    schema: restaurantSchema,
    defaultValues: { name: '', managerName: '' },
    onSubmit: ({ name, managerName }) =>
      createRestaurant.mutateAsync({
        name,
        managerName: managerName || null,
        language,
        currency: getLocales()[0].currencyCode ?? undefined,
        timeZone: getCalendars()[0].timeZone ?? undefined,
      }),
  });

  return (
    <BrandScreen title={t('auth.restaurant.title')} message={t('auth.restaurant.message')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.restaurant.name')}
        icon="storefront-outline"
        isWrapping
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('managerName')}
      />
      <FormTextField
        control={form.control}
        name="managerName"
        label={t('auth.restaurant.managerName')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label={t('auth.restaurant.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Text preset="caption" color="textMuted" isCentered>
        {t('auth.restaurant.invitationHint', { email })}
      </Text>
      <AccountActions email={email} />
    </BrandScreen>
  );
}
