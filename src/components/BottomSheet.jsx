import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../context/AppThemeContext';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_DISTANCE = 40;
const BOTTOM_PADDING = 16;

function useSwipeDownHandlers(onSwipeDown) {
  return useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_event, { dy }) =>
          dy > DISMISS_DISTANCE && onSwipeDown(),
      }).panHandlers,
    [onSwipeDown],
  );
}

function DiscardPrompt({ onDiscard, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" variant="label">
        {t('discard.title')}
      </Text>
      <Button
        label={t('discard.confirm')}
        variant="danger"
        onPress={onDiscard}
      />
      <Button
        label={t('discard.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </>
  );
}

/**
 * A modal sheet. The backdrop, the close button, a swipe down and Android's back button call
 * `onClose`; with `hasUnsavedInput`, after a confirmation in place of the footer.
 */
export function BottomSheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  footer,
  hasUnsavedInput = false,
  children,
}) {
  const { t } = useTranslation();
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom - BOTTOM_PADDING, 0);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasUnsavedInput ? () => setIsConfirming(true) : onClose;
  const swipeHandlers = useSwipeDownHandlers(requestClose);
  const actions = isConfirming ? (
    <DiscardPrompt
      onDiscard={onClose}
      onCancel={() => setIsConfirming(false)}
    />
  ) : (
    footer
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={tw`flex-1 bg-black/50`}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={[tw`grow`, { minHeight: insets.top + 24 }]}
        />
        <Animated.View
          entering={FadeInDown.duration(200)}
          style={[
            tw`w-full max-w-xl shrink self-center rounded-t-3xl bg-card`,
            { paddingBottom: BOTTOM_PADDING + bottomInset },
          ]}
        >
          <View {...swipeHandlers}>
            <View
              style={tw`mt-2 h-1 w-10 self-center rounded-full bg-border`}
            />
            <View style={tw`flex-row items-center gap-2 py-1 pl-4 pr-2`}>
              <Text role="heading" variant="subtitle" style={tw`flex-1`}>
                {title}
              </Text>
              <IconButton
                icon={X}
                variant="plain"
                label={t('actions.close')}
                onPress={requestClose}
              />
            </View>
          </View>
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 px-4`}
          >
            {children}
          </ScrollView>
          {actions ? <View style={tw`gap-2 px-4 pt-4`}>{actions}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
