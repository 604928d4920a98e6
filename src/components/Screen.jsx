import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../context/AppThemeContext';
import { useIsOnline } from '../store/connection';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const FOOTER_PADDING = 12;

/**
 * A screen's frame: safe areas, header, offline banner, keyboard avoidance and a pinned footer.
 * `header` replaces the default header. Pass `scrolls={false}` when the body is a `ScreenList`.
 */
export function Screen({
  title,
  eyebrow,
  headerVariant = 'back',
  headerRight,
  onBack,
  header,
  footer,
  scrolls = true,
  onRefresh,
  offlineMessage,
  isDisconnected = false,
  children,
}) {
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const bodyInset = footer ? 0 : insets.bottom;
  // The keyboard covers the home bar, so this inset is subtracted while it is open.
  const footerInset = footer ? Math.max(insets.bottom - FOOTER_PADDING, 0) : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-footerInset}
      style={tw`flex-1 bg-background`}
    >
      <View style={{ paddingTop: insets.top }}>
        {header ?? (
          <ScreenHeader
            variant={headerVariant}
            title={title}
            eyebrow={eyebrow}
            right={headerRight}
            onBack={onBack}
          />
        )}
      </View>
      {(!isOnline || isDisconnected) && (
        <OfflineBanner message={offlineMessage} />
      )}
      <View style={tw`flex-1`}>
        {scrolls ? (
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              tw`grow gap-3 px-4 pt-1`,
              { paddingBottom: bodyInset + 32 },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tw`flex-1 gap-3 px-4 pt-1`}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            tw`gap-2 border-t border-border bg-card px-4 pt-3`,
            { paddingBottom: FOOTER_PADDING + footerInset },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
