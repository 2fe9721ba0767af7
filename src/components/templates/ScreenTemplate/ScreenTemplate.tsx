import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormScrollView} from '@components/molecules/FormScrollView';
import {
  ScreenHeader,
  type ScreenHeaderProps,
} from '@components/organisms/ScreenHeader';
import {useStyles} from '@hooks/useStyles';
import {themedStyles} from './styles';

/** Without `title` there is no header. */
export interface ScreenTemplateProps extends Partial<ScreenHeaderProps> {
  /** Fixed below the header. */
  banners?: ReactNode;
  /** Fixed above the keyboard, the tab bar or the bottom inset. */
  footer?: ReactNode;
  /** Pass false for a virtualised list: the body then has no scroll view or padding. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ScreenTemplate({
  title,
  banners,
  footer,
  scrollable = true,
  children,
  ...headerProps
}: ScreenTemplateProps): ReactElement {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // Edge-to-edge Android does not resize the window for the keyboard, so both
  // platforms need padding. The offset cancels the inset that the keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View style={[styles.fill, safeAreaPadding]}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {banners ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.bannerArea}
            contentContainerStyle={styles.banners}>
            {banners}
          </ScrollView>
        ) : null}
        {scrollable ? (
          <FormScrollView
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={styles.scrollContent}>
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, hasTabBar && styles.footerAboveTabBar]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
