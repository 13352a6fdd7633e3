import type { Notice } from '@runclub/contract/features/notices';
import { formatNoticeBody } from '@runclub/domain/notice';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { getColumnStyle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_ROW_HEIGHT, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface NoticeBannerProps {
  notice: Notice;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Floats below the header, so that the back button stays reachable. */
export function NoticeBanner({ notice, onOpen, onDismiss }: NoticeBannerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title } = notice;
  const body = formatNoticeBody(notice);

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${body}`), [title, body]);

  return (
    <View style={[getColumnStyle(), styles.overlay, { top: insets.top + MIN_ROW_HEIGHT }]}>
      <Row role="status" aria-label="New notification" gap="none" style={styles.banner}>
        <Touchable onPress={onOpen} style={styles.content}>
          <Icon source={Bell} color="onAccent" />
          <Column fill>
            <Text variant="label" color="onAccent" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail" color="onAccent" numberOfLines={3}>
              {body}
            </Text>
          </Column>
        </Touchable>
        <IconButton icon={X} label="Dismiss notification" color="onAccent" onPress={onDismiss} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  banner: {
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: `0 ${space.sm}px ${space.xl}px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));
