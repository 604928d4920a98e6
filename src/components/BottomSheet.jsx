import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A modal sheet. The backdrop, the close button and Android's back button call `onClose`. */
export function BottomSheet({ isOpen, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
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
          <View style={tw`mt-2 h-1 w-10 self-center rounded-full bg-border`} />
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
