import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../api/types';
import { spacing } from '../../styles/theme';
import { Avatar } from '../staff/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ProfileCard({
  member,
  onEditName,
}: {
  member: Member;
  onEditName(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar member={member} size={64} />
      <View style={styles.texts}>
        <Text preset="title" isCentered>
          {member.displayName}
        </Text>
        <Text preset="caption" color="textMuted" isCentered>
          {t(`staff.roles.${member.role}.name`)}
        </Text>
        <Text preset="caption" color="textMuted" isCentered>
          {member.email}
        </Text>
      </View>
      <Button
        label={t('settings.profile.editName')}
        icon="pencil"
        variant="secondary"
        shape="compact"
        onPress={onEditName}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
