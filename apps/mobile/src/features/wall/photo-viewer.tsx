import type { Photo } from '@runclub/contract/features/wall';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { Modal, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_ROW_HEIGHT, SchemeContext, space } from '../../ui/theme';
import { PhotoImage } from './photo-image';

const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

function PhotoPager({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [index, setIndex] = useState(initialIndex);

  function showPhoto(targetIndex: number): void {
    const wrappedIndex = (targetIndex + photos.length) % photos.length;
    setIndex(wrappedIndex);
    pager.current?.scrollTo({ x: wrappedIndex * width, animated: false });
  }

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row justify="flex-end" style={styles.toolbar}>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // Lets the arrow keys turn the pages.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        onContentSizeChange={() => showPhoto(index)}
      >
        {photos.map((photo, photoIndex) => (
          <ScrollView
            key={photo.id}
            maximumZoomScale={MAX_ZOOM_SCALE}
            style={{ width }}
            contentContainerStyle={styles.fill}
          >
            <PhotoImage photo={photo} label={`Photo ${photoIndex + 1}`} isFullSize />
          </ScrollView>
        ))}
      </ScrollView>
      <Row justify="center" gap="lg" style={styles.toolbar}>
        {photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              onPress={() => showPhoto(index - 1)}
            />
            <Text variant="label" tabular aria-live="polite">
              {index + 1} of {photos.length}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )}
      </Row>
    </View>
  );
}

/** Full screen, and dark in both themes. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <SchemeContext value="dark">
        <PhotoPager {...props} />
      </SchemeContext>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.page },
  toolbar: { minHeight: MIN_ROW_HEIGHT, paddingHorizontal: space.sm },
  fill: { flex: 1 },
}));
