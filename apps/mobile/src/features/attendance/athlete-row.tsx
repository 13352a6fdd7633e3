import type { ClubAthlete, RosterEntry } from '@runclub/contract/features/attendance';
import { CONSENT_REQUIRED_MESSAGE, type Coverage } from '@runclub/domain/attendance';
import { parsePhoneNumber } from '@runclub/domain/phone';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useDevice } from '../../device/device';
import { Badge, type BadgeProps } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_ROW_HEIGHT, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PENDING_LABEL } from './use-roster';

const COVERAGE_BADGES: Partial<Record<Coverage, BadgeProps>> = {
  trial: { label: 'Trial', tone: 'accent' },
  pastDue: { label: 'Past due', tone: 'danger' },
  none: { label: 'No membership', tone: 'warning' },
};

function CoverageBadge({ coverage }: { coverage: Coverage }): ReactNode {
  const badge = COVERAGE_BADGES[coverage];
  return badge && <Badge {...badge} />;
}

function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { showToast } = useDevice();
  return (
    <IconButton
      icon={Phone}
      color="accent"
      label={`Call the emergency phone for ${name}`}
      onPress={() =>
        Linking.openURL(`tel:${parsePhoneNumber(phone) ?? phone}`).catch(() =>
          showToast({ kind: 'error', message: `This device can’t call. Dial ${phone}.` }),
        )
      }
    />
  );
}

interface RosterRowProps {
  entry: RosterEntry;
  isChecked: boolean;
  isPending: boolean;
  /** Shows who may pick a child up, in place of the badges. */
  isCheckOut?: boolean;
  onChange: (athleteId: string, isChecked: boolean) => void;
}

/** Memoized, so that a tap renders one row. */
export const RosterRow = memo(function RosterRow({
  entry,
  isChecked,
  isPending,
  isCheckOut = false,
  onChange,
}: RosterRowProps): ReactNode {
  const styles = useStyles();
  const { athleteId, name, emergencyPhone, guardianNames } = entry;

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(athleteId, !isChecked)}
        style={styles.toggle}
      >
        <View style={[styles.circle, isChecked && styles.checkedCircle]}>
          {isChecked && <Icon source={Check} color="card" />}
        </View>
        <Column fill>
          <Row gap="xs" wrap>
            <Text variant="row" style={styles.name}>
              {name}
            </Text>
            {!isCheckOut && (
              <>
                <CoverageBadge coverage={entry.coverage} />
                {entry.isFirstTime && <Badge label="First time" tone="success" />}
                {entry.isWalkIn && <Badge label="Walk-in" />}
                {entry.status === 'noShow' && <Badge label="No-show" />}
              </>
            )}
          </Row>
          {isCheckOut && guardianNames.length > 0 && (
            <Text variant="detail">Pick-up: {guardianNames.join(' or ')}</Text>
          )}
          <Text variant="detail" color="muted">
            {emergencyPhone ?? 'No emergency phone'}
          </Text>
          {isPending && (
            <Text variant="badge" color="warning" style={styles.pendingLabel}>
              {PENDING_LABEL}
            </Text>
          )}
        </Column>
      </Touchable>
      {emergencyPhone ? <CallButton name={name} phone={emergencyPhone} /> : null}
    </Row>
  );
});

export function WalkInRow({
  athlete,
  onAdd,
}: {
  athlete: ClubAthlete;
  onAdd: () => void;
}): ReactNode {
  const styles = useStyles();
  const { name, coverage, hasCurrentConsent } = athlete;
  return (
    <Row style={styles.row}>
      <Touchable disabled={!hasCurrentConsent} onPress={onAdd} style={styles.toggle}>
        <View style={[styles.circle, styles.walkInCircle]}>
          <Icon source={Plus} color={hasCurrentConsent ? 'accent' : 'muted'} />
        </View>
        <Column fill>
          <Row gap="xs" wrap>
            <Text variant="row" style={styles.name}>
              {name}
            </Text>
            <CoverageBadge coverage={coverage} />
          </Row>
          <Text variant="detail" color="muted">
            {hasCurrentConsent ? 'Add as a walk-in' : CONSENT_REQUIRED_MESSAGE}
          </Text>
        </Column>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingRight: space.xs },
  toggle: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  name: { marginRight: space.xs },
  // Fits in the row's padding, so that a tap does not move the rows below.
  pendingLabel: { marginTop: -space.xs, marginBottom: -space.md },
  circle: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  walkInCircle: { borderColor: colors.mutedTint, backgroundColor: colors.mutedTint },
  checkedCircle: { borderColor: colors.success, backgroundColor: colors.success },
}));
