import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../styles/theme';
import { CallPill } from '../calls/CallPill';
import { OfflineNotice } from '../sync/OfflineNotice';
import { Header, type HeaderProps } from '../ui/Header';
import { Fill, Row } from '../ui/Row';
import { Screen, type ScreenProps } from '../ui/Screen';
import { TapGuard } from '../ui/TapGuard';

interface AppScreenProps
  extends
    Pick<HeaderProps, 'title' | 'subtitle' | 'actions'>,
    Pick<ScreenProps, 'footer' | 'isScrollable' | 'children'> {
  /** The header's second row, such as a SearchField. */
  headerContent?: ReactNode;
  /** Set by a screen that offers Attend itself. Every other header has the call pill. */
  hasOwnCallControl?: boolean;
  /** Set by a screen whose controls must not shift, and that shows being offline in its own way. */
  hasOwnOfflineNotice?: boolean;
  /** Set by a screen that has an action such as Done instead of the back button. */
  hasOwnBackAction?: boolean;
}

/** The frame of every screen of a signed-in member: header, back button and shared notices. */
export function AppScreen({
  title,
  subtitle,
  actions,
  headerContent,
  hasOwnCallControl,
  hasOwnOfflineNotice,
  hasOwnBackAction,
  ...screenProps
}: AppScreenProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const header = (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        actions={
          <>
            {!hasOwnCallControl && !headerContent && <CallPill />}
            {actions}
          </>
        }
        onBack={hasTabBar || hasOwnBackAction ? undefined : navigation.goBack}
      >
        {headerContent ? (
          <Row style={styles.headerContent}>
            <Fill>{headerContent}</Fill>
            {!hasOwnCallControl && <CallPill minHeight={size.minTouchTarget} />}
          </Row>
        ) : null}
      </Header>
      {!hasOwnOfflineNotice && <OfflineNotice />}
    </>
  );
  return (
    <Fill>
      <Screen {...screenProps} header={header} isCovered={!isFocused} />
      {isFocused && <TapGuard />}
    </Fill>
  );
}

const styles = StyleSheet.create({ headerContent: { alignItems: 'flex-start' } });
