import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MenuSection } from '../../domain/menuRows';
import { getCategoryColor, spacing } from '../../styles/theme';
import { Dot } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function MenuSectionHeading({ name, categoryIndex }: Omit<MenuSection, 'id'>): ReactElement {
  return (
    <Row style={styles.heading}>
      {categoryIndex === null ? (
        <Icon name="star" size={15} />
      ) : (
        <Dot color={getCategoryColor(categoryIndex)} />
      )}
      <Text preset="label" role="heading" style={styles.name}>
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  name: { flexShrink: 1 },
});
