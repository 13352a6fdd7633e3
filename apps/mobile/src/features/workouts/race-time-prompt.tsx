import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@runclub/contract/features/accounts';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function RaceTimePrompt({ athlete }: { athlete: Athlete }): ReactNode {
  const navigation = useNavigation();
  const owner = athlete.kind === 'self' ? 'your' : `${athlete.name}’s`;
  return (
    <Card>
      <Text>See every workout at {owner} own pace. A recent race or a good guess is enough.</Text>
      <Button
        label="Add race time"
        icon={Timer}
        onPress={() => navigation.navigate('RaceTime', { athleteId: athlete.id })}
      />
    </Card>
  );
}
