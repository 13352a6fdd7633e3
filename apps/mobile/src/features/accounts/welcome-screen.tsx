import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { getColumnStyle, ScreenFrame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { TrackArtwork } from '../../ui/track-artwork';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const club = useBackendQuery('getClub', {}).data;
  const artworkSize = Math.min(width, height * 0.5);
  const openClaim = (): void => navigation.navigate('Claim');

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <TrackArtwork size={artworkSize} />
        <Column gap="xxl" style={[getColumnStyle(), { paddingTop: artworkSize * 0.8 }]}>
          <Column gap="md">
            <Text variant="row" color="accent">
              {club?.name ?? 'Welcome'}
            </Text>
            <Text variant="hero" role="heading">
              Your club,{'\n'}at your pace.
            </Text>
            <Text color="muted">
              Book practices, get the week’s workouts at your own paces and keep up with your team.
            </Text>
          </Column>
          <Column gap="sm">
            <Button label="Claim account" variant="primary" onPress={openClaim} />
            <Button label="Sign in" onPress={openClaim} />
          </Column>
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: space.xl },
});
