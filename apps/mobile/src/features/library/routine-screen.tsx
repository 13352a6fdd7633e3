import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type Exercise, formatSets } from '@runclub/domain/library';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useBackendQuery } from '../../backend/use-backend-query';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { ExerciseVideo } from './exercise-video';
import { ItemScreen, MissingItemScreen } from './item-screen';
import { formatRoutineSize } from './item-text';

interface ExerciseRowProps {
  exercise: Exercise;
  isVideoOpen: boolean;
  onToggleVideo: () => void;
}

function ExerciseRow({ exercise, isVideoOpen, onToggleVideo }: ExerciseRowProps): ReactNode {
  const styles = useStyles();
  const { name, notes, videoId } = exercise;
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column fill>
          <Text variant="row" role="heading">
            {name}
          </Text>
          <Text variant="section" tabular>
            {formatSets(exercise)}
          </Text>
        </Column>
        {videoId !== null && (
          <View style={styles.videoButton}>
            <IconButton
              icon={isVideoOpen ? X : Play}
              label={`${isVideoOpen ? 'Close' : 'Play'} video: ${name}`}
              color="accent"
              onPress={onToggleVideo}
            />
          </View>
        )}
      </Row>
      {videoId !== null && isVideoOpen && <ExerciseVideo videoId={videoId} />}
      {notes ? (
        <Text variant="detail" color="muted">
          {notes}
        </Text>
      ) : null}
    </Column>
  );
}

export function RoutineScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
  const { itemId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [openVideoIndex, setOpenVideoIndex] = useState<number | null>(null);
  const query = useBackendQuery('listLibrary', {});
  const routine = query.data?.routines.find(({ id }) => id === itemId);
  if (!routine) return <MissingItemScreen query={query} />;

  return (
    <ItemScreen
      query={query}
      item={routine}
      sizeText={formatRoutineSize(routine)}
      onEdit={() => navigation.navigate('EditRoutine', { itemId })}
    >
      <ListCard>
        {routine.exercises.map((exercise, index) => (
          <ExerciseRow
            key={index}
            exercise={exercise}
            isVideoOpen={isFocused && index === openVideoIndex}
            onToggleVideo={() => setOpenVideoIndex(index === openVideoIndex ? null : index)}
          />
        ))}
      </ListCard>
    </ItemScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: space.lg },
  videoButton: { borderRadius: radius.pill, backgroundColor: colors.accentTint },
}));
