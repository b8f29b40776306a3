import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { OfflineNotice } from '../sync/OfflineNotice';
import { Header, type HeaderProps } from '../ui/Header';
import { Fill } from '../ui/Row';
import { Screen, type ScreenProps } from '../ui/Screen';
import { TapGuard } from '../ui/TapGuard';

interface AppScreenProps
  extends
    Pick<HeaderProps, 'title' | 'subtitle' | 'actions'>,
    Pick<ScreenProps, 'footer' | 'isScrollable' | 'children'> {
  /** The header's second row, such as a SearchField. */
  headerContent?: ReactNode;
  /** Set by a screen whose controls must not shift, and that shows being offline in its own way. */
  hasOwnOfflineNotice?: boolean;
}

/** The frame of every screen of a signed-in member: header, back button and shared notices. */
export function AppScreen({
  title,
  subtitle,
  actions,
  headerContent,
  hasOwnOfflineNotice,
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
        actions={actions}
        onBack={hasTabBar ? undefined : navigation.goBack}
      >
        {headerContent}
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
