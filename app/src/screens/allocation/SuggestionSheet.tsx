import { applyMoves } from '@bunkbell/core/allocation/moves';
import type { AllocationKind, Allocations, Move } from '@bunkbell/core/allocation/schemas';
import { suggestAllocations, type Suggestion } from '@bunkbell/core/allocation/suggest';
import { getFullName } from '@bunkbell/core/registration/child';
import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { describeCamper, joinCamperNames } from '../../components/allocation/describe-allocation';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  joinDetails,
  ListRow,
  Notice,
  Row,
  Section,
  Sheet,
  Text,
} from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { listSections } from './board-rows';
import { SectionPill } from './BoardPills';

function SkippedCampers({ skipped }: Pick<Suggestion, 'skipped'>) {
  const t = useStrings('allocation');
  return (
    <Section title={t('suggest.skippedTitle')}>
      <CardList>
        {uniq(skipped.map(({ reason }) => reason)).map((reason) => (
          <ListRow
            key={reason}
            icon="hand-left"
            tone="warning"
            title={joinCamperNames(skipped.filter((entry) => entry.reason === reason).map(({ camper }) => camper))}
            subtitle={t(`suggest.reason.${reason}`)}
          />
        ))}
      </CardList>
    </Section>
  );
}

interface SuggestionSheetProps {
  kind: AllocationKind;
  allocations: Allocations;
  onApply: (moves: Move[], description: string) => void;
  onClose: () => void;
}

export function SuggestionSheet({ kind, allocations, onApply, onClose }: SuggestionSheetProps) {
  const t = useStrings('allocation');
  const { moves, skipped } = useMemo(() => suggestAllocations(allocations, kind), [allocations, kind]);
  const movedIds = new Set(moves.map((move) => move.registrationId));
  const placements = listSections(applyMoves(allocations, kind, moves), kind)
    .map((section) => ({
      section,
      newMembers: section.members.filter((member) => movedIds.has(member.registrationId)),
    }))
    .filter(({ newMembers }) => newMembers.length > 0);
  const count = moves.length;
  const applyButton = count > 0 && (
    <Button
      grow
      icon="sparkles"
      label={t('suggest.apply', { count })}
      onPress={() => onApply(moves, t('suggest.applied', { count }))}
    />
  );

  return (
    <Sheet title={t('suggest.title')} onClose={onClose} footer={applyButton}>
      {count + skipped.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="good"
          title={t('suggest.nothingTitle')}
          text={t('suggest.nothingText')}
        />
      ) : (
        <Notice icon="sparkles" text={t(`${kind}.suggestRule`)} />
      )}
      {placements.map(({ section, newMembers }) => (
        <Card key={section.id}>
          <Row justify="space-between">
            <Text variant="strong">{section.name}</Text>
            <SectionPill section={section} />
          </Row>
          <Text>{newMembers.map((member) => joinDetails(getFullName(member), describeCamper(member))).join('\n')}</Text>
        </Card>
      ))}
      {skipped.length > 0 && <SkippedCampers skipped={skipped} />}
    </Sheet>
  );
}
