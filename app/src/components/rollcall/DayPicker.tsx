import { addCalendarDays, countDaysBetween } from '@bunkbell/core/common/dates';
import { range } from 'es-toolkit/math';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Text, Touchable } from '../common';

interface DayPickerProps {
  startDate: string;
  endDate: string;
  value: string;
  onChange: (date: string) => void;
}

/** A row of days for a header's `hero`. It keeps the chosen day in view. */
export function DayPicker({ startDate, endDate, value, onChange }: DayPickerProps) {
  const styles = useStyles();
  const { formatDate, getToday } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const dates = useMemo(
    () => range(countDaysBetween(startDate, endDate) + 1).map((dayIndex) => addCalendarDays(startDate, dayIndex)),
    [startDate, endDate],
  );
  const today = getToday();
  const selectedCentre = ((dates.indexOf(value) + 0.5) / dates.length) * contentWidth;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCentre - viewportWidth / 2) });
  }, [selectedCentre, viewportWidth]);

  function renderDay(date: string) {
    const isSelected = date === value;
    const color = isSelected ? 'navy' : 'white';
    return (
      <Touchable
        key={date}
        role="tab"
        aria-selected={isSelected}
        aria-label={formatDate(date, 'weekdayDayMonth')}
        onPress={() => onChange(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text variant="caption" color={color}>
          {formatDate(date, 'shortWeekday')}
        </Text>
        <Text variant="heading" color={color}>
          {Number(date.slice(8))}
        </Text>
        {date === today && !isSelected && <View style={styles.todayDot} />}
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.viewport}
      contentContainerStyle={styles.days}
    >
      {dates.map(renderDay)}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  // Extends over the header's padding, so that days scroll to its edges.
  viewport: { flexGrow: 0, marginHorizontal: -SPACING.xl },
  days: { flexGrow: 1, gap: SPACING.xs + 2, paddingHorizontal: SPACING.xl },
  day: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    paddingVertical: SPACING.sm + 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    alignItems: 'center',
    backgroundColor: colors.glass,
  },
  selectedDay: { backgroundColor: colors.amber },
  todayDot: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: 5,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.amber,
  },
}));
