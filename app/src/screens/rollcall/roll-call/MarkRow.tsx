import { getFullName } from '@bunkbell/core/registration/child';
import { ROUTINE_STATES, type RoutineState } from '@bunkbell/core/rollcall/marks';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { RosterChild } from '@bunkbell/core/sync/roster';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Icon, joinDetails, Pill, Row, Text, Touchable } from '../../../components/common';
import { AllergyFlag } from '../../../components/medical/AllergyFlag';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { MARK_APPEARANCE } from '../../../components/rollcall/mark-appearance';
import { useStrings } from '../../../i18n/useStrings';
import { createStyles } from '../../../theme/theme';
import { RADII, SIZES, SPACING } from '../../../theme/tokens';

// With less room than this for the photo and the name, the toggles move to a line of their own.
const MIN_IDENTITY_WIDTH = 145;

interface MarkRowProps {
  child: RosterChild;
  state?: RollMark['state'];
  detail?: string;
  onOpenChild: (childId: string) => void;
  /** Left out for a roll call that can only be read. */
  onMark?: (childId: string, state: RoutineState) => void;
}

function MarkToggles({
  child,
  state,
  onMark,
}: Pick<MarkRowProps, 'child' | 'state'> & Required<Pick<MarkRowProps, 'onMark'>>) {
  const t = useStrings('rollcall');
  const styles = useStyles();
  return (
    <Row gap="xs" role="radiogroup" aria-label={getFullName(child)}>
      {ROUTINE_STATES.map((option) => {
        const isSelected = option === state;
        const selectedColor = option === 'excused' ? 'navy' : 'white';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('markLabel', { name: getFullName(child), state: t(`state.${option}`) })}
            onPress={() => !isSelected && onMark(child.id, option)}
            style={[styles.toggle, isSelected && styles[option]]}
          >
            <Icon name={MARK_APPEARANCE[option].icon} size={24} color={isSelected ? selectedColor : 'softText'} />
          </Touchable>
        );
      })}
    </Row>
  );
}

export const MarkRow = memo(function MarkRow({ child, state, detail, onOpenChild, onMark }: MarkRowProps) {
  const t = useStrings('rollcall');
  const styles = useStyles();
  const flexBasis = MIN_IDENTITY_WIDTH * useWindowDimensions().fontScale;
  const stateLabel = t(`state.${state ?? 'unmarked'}`);
  const subtitle = joinDetails(onMark && stateLabel, detail);
  return (
    <Row wrap gap="sm" justify="flex-end" style={styles.row}>
      <Touchable onPress={() => onOpenChild(child.id)} style={[styles.identity, { flexBasis }]}>
        <ChildAvatar child={child} />
        <Column grow style={styles.text}>
          <Text variant="strong">{getFullName(child)}</Text>
          {subtitle ? (
            <Text variant="small" color="softText" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          {child.hasAllergy && <AllergyFlag />}
        </Column>
      </Touchable>
      {onMark ? (
        <MarkToggles child={child} state={state} onMark={onMark} />
      ) : (
        <Pill {...(state && MARK_APPEARANCE[state])} label={stateLabel} />
      )}
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: SPACING.md },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  text: { gap: 2 },
  toggle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget + SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.line,
    alignItems: 'center',
    justifyContent: 'center',
  },
  present: { backgroundColor: colors.goodFill, borderColor: colors.goodFill },
  absent: { backgroundColor: colors.dangerFill, borderColor: colors.dangerFill },
  excused: { backgroundColor: colors.amber, borderColor: colors.amber },
}));
