import { useNavigation } from '@react-navigation/native';
import type { ScheduledPractice } from '@runclub/contract/features/practices';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, SchemeContext } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TrackArtwork } from '../../ui/track-artwork';
import { formatNearbyDay } from '../content/nearby-day';
import { formatBookedChildren } from '../practices/practice-text';

const ARTWORK_SIZE = 96;

function BookedPractice({ practice }: { practice: ScheduledPractice }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const children = formatBookedChildren(practice, useAccount().athletes);

  return (
    <Touchable
      onPress={() => navigation.navigate('Practice', { practiceId: practice.id })}
      style={{ borderRadius: radius.card, outlineOffset: 2 }}
    >
      <Card>
        <TrackArtwork size={ARTWORK_SIZE} />
        <Column gap="xs">
          <Text variant="label" color="muted">
            Next practice
          </Text>
          <Row align="baseline" wrap>
            <Text variant="hero" tabular>
              {practice.time}
            </Text>
            <Text variant="row" color="accent">
              {formatNearbyDay(practice.date, today)}
            </Text>
          </Row>
        </Column>
        <Column gap="xs">
          <Text variant="section">{practice.title}</Text>
          <Row justify="space-between" wrap>
            <Row gap="xs" style={{ flexShrink: 1 }}>
              <Icon source={MapPin} size={16} />
              <Text variant="detail" color="muted">
                {practice.locationText}
              </Text>
            </Row>
            <Badge tone="success" label={children ? `${children} booked` : 'Booked'} />
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

function NothingBooked(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card gap="xl">
      <TrackArtwork size={ARTWORK_SIZE} />
      <Column gap="xs">
        <Text variant="label" color="muted">
          Next practice
        </Text>
        <Text variant="title">Nothing{'\n'}booked yet</Text>
      </Column>
      <Button
        label="Find a practice"
        variant="primary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}
      />
    </Card>
  );
}

/** Leads Home, so it is dark in both themes. */
export function NextPracticeCard({
  practice,
}: {
  practice: ScheduledPractice | undefined;
}): ReactNode {
  return (
    <SchemeContext value="dark">
      {practice ? <BookedPractice practice={practice} /> : <NothingBooked />}
    </SchemeContext>
  );
}
