import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../styles/theme';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  titleColor?: ColorName;
  /** Sits at the end of the title's row. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  titleColor = 'textMuted',
  accessory,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <Fill>
          <Text preset="label" color={titleColor} role="heading">
            {title}
          </Text>
        </Fill>
        {accessory}
      </Row>
      {children}
    </View>
  );
}

/** A titled part of a form. */
export function FormSection(props: Omit<SectionProps, 'titleColor'>): ReactElement {
  return <Section {...props} titleColor="text" />;
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
