import { Row, Text, Touchable } from '@bunkbell/app/src/components/common';
import { realBandPorts, type BandPorts } from '@bunkbell/app/src/device/band-ports';
import { useCampStore } from '@bunkbell/app/src/store/camp-store';
import { createStyles, useIsWide } from '@bunkbell/app/src/theme/theme';
import { RADII, SHADOWS, SPACING } from '@bunkbell/app/src/theme/tokens';
import { applyBandChanges } from '@bunkbell/core/bands/band-rules';
import { getFullName } from '@bunkbell/core/registration/child';
import { sortBy } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import type { CSSProperties } from 'react';
import { Platform, ScrollView } from 'react-native';
import { setNfcEnabled, simulatedNfcPort, useSimulatedReader, type SimulatedTag } from './simulated-nfc';

/** A phone keeps its own NFC reader. */
export const standInBandPorts: BandPorts =
  Platform.OS === 'web' ? { loadNfcPort: async () => simulatedNfcPort } : realBandPorts;

const UNASSIGNED_TAGS: Record<string, Partial<SimulatedTag>> = {
  Blank: {},
  Locked: { text: 'Hotel room 12', isReadOnly: true },
  'Another camp’s': { text: 'f0f0f0f0-0000-4000-8000-000000000000' },
  'Faulty read-back': { fault: 'readBack' },
  'Won’t lock': { fault: 'lock' },
};

const POPOVER_STYLE: CSSProperties = {
  inset: '4px 4px auto auto',
  padding: 0,
  border: 0,
  background: 'none',
  overflow: 'visible',
};

function createTag(fields: Partial<SimulatedTag>): SimulatedTag {
  return { uid: `04${randomUUID().slice(-12).toUpperCase()}`, text: null, isReadOnly: false, ...fields };
}

/** A tag for each NFC band that this device knows of, replaced ones included. */
function useChildrenTags() {
  const rosters = useCampStore((camp) => camp.rosters);
  const bandEvents = useCampStore((camp) => camp.facts.bandEvents);
  const namesById = new Map(rosters.flatMap(({ children }) => children).map((child) => [child.id, getFullName(child)]));
  const tags = applyBandChanges(
    rosters.flatMap(({ bands }) => bands),
    bandEvents,
  )
    .filter((band) => band.kind === 'tag' && namesById.has(band.childId))
    .map(({ id, childId, locked, revokedAt }) => ({
      label: `${namesById.get(childId)}${revokedAt ? ' (old)' : ''}`,
      tag: { uid: id, text: childId, isReadOnly: locked },
    }));
  return sortBy(tags, ['label']);
}

function TrayChip({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Simulate: ${label}`} onPress={onPress} style={styles.chip}>
      <Text variant="caption" color="navy">
        {label}
      </Text>
    </Touchable>
  );
}

function Tray({ presentTag }: { presentTag: (tag: SimulatedTag) => void }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const childrenTags = useChildrenTags();
  return (
    // A popover is in the browser's top layer, and so above the app's modal sheets.
    <div popover="manual" data-testid="dev-band-tray" style={POPOVER_STYLE} ref={(element) => element?.showPopover()}>
      <ScrollView style={[styles.tray, isWide && styles.tallTray]} contentContainerStyle={styles.content}>
        <Text variant="overline" color="navy">
          Tap a simulated band
        </Text>
        <Row wrap gap="xs">
          {Object.entries(UNASSIGNED_TAGS).map(([label, fields]) => (
            <TrayChip key={label} label={label} onPress={() => presentTag(createTag(fields))} />
          ))}
          {childrenTags.map(({ label, tag }) => (
            <TrayChip key={tag.uid} label={label} onPress={() => presentTag(tag)} />
          ))}
          <TrayChip label="NFC off" onPress={() => setNfcEnabled(false)} />
        </Row>
      </ScrollView>
    </div>
  );
}

export function SimulatedBandTray() {
  const presentTag = useSimulatedReader((reader) => reader.presentTag);
  return presentTag ? <Tray presentTag={presentTag} /> : null;
}

const useStyles = createStyles((colors) => ({
  tray: {
    width: 300,
    maxHeight: 112,
    borderRadius: RADII.field,
    backgroundColor: colors.amber,
    boxShadow: SHADOWS.floating,
  },
  tallTray: { width: 152, maxHeight: 640 },
  content: { padding: SPACING.sm, gap: SPACING.xs },
  chip: { paddingHorizontal: SPACING.sm, paddingVertical: 6, borderRadius: SPACING.sm, backgroundColor: colors.white },
}));
