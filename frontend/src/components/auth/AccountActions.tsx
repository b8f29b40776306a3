import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignOut } from '../../hooks/account';
import { DeleteAccountSheet } from '../settings/DeleteAccountSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

/** Sign out and Delete account, for a user who has no membership and therefore no More screen. */
export function AccountActions({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  const closeSheet = (): void => setIsDeleting(false);
  return (
    <Row isWrapping style={styles.row}>
      <Button
        label={t('auth.signOut.action')}
        variant="neutral"
        shape="small"
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
      <Button
        label={t('auth.deletion.action')}
        variant="neutral"
        shape="small"
        onPress={() => setIsDeleting(true)}
      />
      <BottomSheet onClose={closeSheet}>
        {isDeleting && <DeleteAccountSheet email={email} onClose={closeSheet} />}
      </BottomSheet>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
