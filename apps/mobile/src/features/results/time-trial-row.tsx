import { formatDurationInWords } from '@runclub/domain/duration';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Field } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { TimeInput } from './time-input';
import type { TimeTrialEntry } from './use-time-trial';

const INPUT_WIDTH = 104;

interface TimeTrialRowProps {
  entry: TimeTrialEntry;
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onNext: () => void;
}

export function TimeTrialRow({
  entry,
  inputRef,
  onChangeText,
  onNext,
}: TimeTrialRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  // A time is invalid until its last digit, so the error waits for the coach to move on.
  const [isTyping, setTyping] = useState(false);
  const error = isTyping ? null : entry.error;
  const echo = entry.isChanged && entry.timeSec ? formatDurationInWords(entry.timeSec) : undefined;

  return (
    <Row gap="md" style={styles.row}>
      <Column fill gap="xs" align="flex-start">
        <Field hint={echo} error={error ?? undefined}>
          <Text variant="row">{entry.name}</Text>
        </Field>
        {entry.isNewRecord && <Badge label="New PR" tone="success" />}
      </Column>
      <View style={{ width: INPUT_WIDTH * fontScale }}>
        <TimeInput
          ref={inputRef}
          label={`Time for ${entry.name}`}
          variant="row"
          value={entry.text}
          onChangeText={(text) => {
            setTyping(true);
            onChangeText(text);
          }}
          onBlur={() => setTyping(false)}
          isInvalid={error !== null}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onNext}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
