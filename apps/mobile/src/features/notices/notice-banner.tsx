import { useIsFocused } from '@react-navigation/native';
import type { Notice } from '@runclub/contract/features/notices';
import { formatNoticeBody } from '@runclub/domain/notice';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { getColumnStyle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenNotice } from './use-open-notice';

interface NoticeBannerProps {
  notice: Notice;
  onDismiss: () => void;
}

/** Every mounted screen renders it, and the focused one shows it. */
export function NoticeBanner({ notice, onDismiss }: NoticeBannerProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const openNotice = useOpenNotice();
  const { title } = notice;
  const body = formatNoticeBody(notice);

  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [isFocused, title, body]);

  function handlePress(): void {
    openNotice({ noticeId: notice.id, path: notice.path });
    onDismiss();
  }

  if (!isFocused) return null;
  return (
    <View style={[getColumnStyle(), styles.column]}>
      <Row role="status" aria-label="New notification" gap="none" style={styles.banner}>
        <Touchable onPress={handlePress} style={styles.content}>
          <Icon source={Bell} color="onAccent" />
          <Column fill>
            <Text variant="label" color="onAccent" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="detail" color="onAccent" numberOfLines={2}>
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
  column: { paddingVertical: space.sm },
  banner: { borderRadius: radius.card, backgroundColor: colors.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));
