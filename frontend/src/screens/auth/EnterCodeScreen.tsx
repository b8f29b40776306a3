import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { BrandScreen } from '../../components/auth/BrandScreen';
import { CODE_LENGTH, CodeInput } from '../../components/auth/CodeInput';
import { Button } from '../../components/ui/Button';
import { RequestErrorText } from '../../components/ui/ErrorText';
import { FormSection } from '../../components/ui/Section';
import { useRequestCode, useSignIn } from '../../hooks/account';
import { useServerTime } from '../../hooks/clock';
import type { AuthScreenProps } from '../../navigation/routes';
import { showErrorToast, showToast } from '../../stores/toastStore';

const RESEND_DELAY_SECONDS = 30;

export function EnterCodeScreen({ navigation, route }: AuthScreenProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const now = useServerTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const [code, setCode] = useState('');
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);
  const countdownLabel =
    remainingSeconds > 0 && t('auth.code.resendIn', { seconds: remainingSeconds });
  const isCodeWrong = hasErrorCode(signIn.error, 'invalid_code');

  function changeCode(newCode: string): void {
    if (newCode === code || signIn.isPending) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
    else signIn.reset();
  }

  function submitCode(completeCode: string): void {
    signIn.mutate(
      { email, code: completeCode },
      { onError: (error) => hasErrorCode(error, 'invalid_code') && setCode('') },
    );
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(now);
        setCode('');
        signIn.reset();
        showToast(t('auth.code.resent'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <BrandScreen
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      onBack={navigation.goBack}
    >
      <FormSection title={t('auth.code.label')}>
        <CodeInput
          label={t('auth.code.label')}
          code={code}
          isInvalid={isCodeWrong}
          onChange={changeCode}
        />
        <RequestErrorText error={signIn.error} />
      </FormSection>
      {code.length === CODE_LENGTH ? (
        <Button
          label={t('auth.signIn.submit')}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      ) : (
        <Button
          label={countdownLabel || t('auth.code.resend')}
          variant="secondary"
          unavailableReason={countdownLabel}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </BrandScreen>
  );
}
