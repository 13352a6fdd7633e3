import { MAX_POST_PHOTOS } from '@runclub/domain/wall';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Attachments } from './use-attachments';

interface AttachmentFieldProps {
  attachments: Attachments;
  isEditable: boolean;
}

export function AttachmentField({ attachments, isEditable }: AttachmentFieldProps): ReactNode {
  const styles = useStyles();
  const { items, isAccessDenied, isAdding, error, addPhotos, removeItem } = attachments;
  const canAdd = isEditable && !isAccessDenied && items.length < MAX_POST_PHOTOS;

  return (
    <Field error={error}>
      <Column gap="md">
        {items.length > 0 && (
          <Row>
            {items.map((item, index) => (
              <View key={item.uri} style={styles.thumbnail}>
                <Image
                  source={{ uri: item.uri }}
                  accessibilityLabel={`Photo ${index + 1}`}
                  style={StyleSheet.absoluteFill}
                />
                {isEditable && (
                  <Touchable
                    aria-label={`Remove photo ${index + 1}`}
                    onPress={() => removeItem(item)}
                    style={styles.removeButton}
                  >
                    <View style={styles.removeIcon}>
                      <Icon source={X} color="text" size={16} />
                    </View>
                  </Touchable>
                )}
              </View>
            ))}
          </Row>
        )}
        {canAdd && (
          <Button icon={ImagePlus} label="Add photos" isBusy={isAdding} onPress={addPhotos} />
        )}
        {isAccessDenied && (
          <Banner
            icon={ImageOff}
            message="Allow access to your photos to add some."
            action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
          />
        )}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    flex: 1,
    maxWidth: '33%',
    aspectRatio: 1,
    alignItems: 'flex-end',
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
    overflow: 'hidden',
  },
  removeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeIcon: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.card },
}));
