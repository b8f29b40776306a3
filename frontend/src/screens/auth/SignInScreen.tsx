import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/ErrorText';
import { Text } from '../../components/ui/Text';
import { EMAIL_FIELD_PROPS, FormTextField } from '../../components/ui/TextField';
import { emailRule } from '../../domain/fieldRules';
import { useRequestCode, useSession } from '../../hooks/account';
import { useValidatedForm } from '../../hooks/forms';
import type { AuthScreenProps } from '../../navigation/routes';

const signInSchema = z.object({ email: emailRule });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const requestCode = useRequestCode();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      navigation.navigate('EnterCode', { email });
    },
  });

  return (
    <BrandScreen message={t('auth.signIn.tagline')}>
      {hasExpired && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        {...EMAIL_FIELD_PROPS}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Text preset="caption" color="textMuted" isCentered>
        {t('auth.signIn.hint')}
      </Text>
    </BrandScreen>
  );
}
