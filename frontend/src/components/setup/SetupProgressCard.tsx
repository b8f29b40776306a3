import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SETUP_STEPS } from '../../hooks/setup';
import { createThemedStyles, radius, spacing } from '../../styles/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function SetupProgressCard({ completedCount }: { completedCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = completedCount === SETUP_STEPS.length ? 'complete' : 'incomplete';
  return (
    <Card>
      <View style={styles.texts}>
        <Text preset="title">{t(`settings.setup.${status}.title`)}</Text>
        <Text preset="caption" color="textMuted">
          {t(`settings.setup.${status}.message`)}
        </Text>
      </View>
      <Row gap="xs">
        {SETUP_STEPS.map((step, index) => (
          <View
            key={step}
            style={[styles.segment, index < completedCount && styles.filledSegment]}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: { gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
}));
