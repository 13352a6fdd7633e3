import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, radius, space, useIsWideWindow } from './theme';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Open while mounted. iOS presents one modal at a time, so close a sheet before opening another. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isWide && styles.centered, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isWide && styles.floating, { paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} color="muted" />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  floating: { borderRadius: radius.card, marginBottom: space.xl },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
}));
