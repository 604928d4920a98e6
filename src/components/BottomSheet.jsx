import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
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
import { useTheme } from '../context/ThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_DISTANCE = 40;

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

/** A modal sheet. The backdrop, the close button, a swipe down and Android's back button call `onClose`. */
export function BottomSheet({ isOpen, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const swipeHandlers = useSwipeDownHandlers(onClose);
  if (!isOpen) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-black/50`}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[tw`grow`, { minHeight: insets.top + 24 }]}
        />
        <Animated.View
          entering={FadeInDown.duration(200)}
          style={[
            tw`w-full max-w-xl shrink self-center rounded-t-3xl bg-card`,
            { paddingBottom: Math.max(insets.bottom, 16) },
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
                onPress={onClose}
              />
            </View>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 px-4`}
          >
            {children}
          </ScrollView>
          {footer ? <View style={tw`gap-2 px-4 pt-4`}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
