import type { MoneyOverview } from '@bunkbell/core/billing/balances';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useColors } from '../../theme/theme';
import { SPACING, TEXT_VARIANTS } from '../../theme/tokens';

const CHART_HEIGHT = 210;

export function CollectionsChart({ weeks }: Pick<MoneyOverview, 'weeks'>) {
  const t = useStrings('billing');
  const colors = useColors();
  const { formatDate, formatMoney } = useFormatters();
  const [width, setWidth] = useState(0);

  const bars = weeks.map(({ startDate, collectedMinor }) => ({ date: formatDate(startDate, 'short'), collectedMinor }));
  const description = bars.map(({ date, collectedMinor }) =>
    t('money.week', { date, amount: formatMoney(collectedMinor) }),
  );
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.line,
    axis: colors.line,
    text: colors.text,
    mutedText: colors.softText,
    typography: { fontFamily, axisLabelSize: fontSize },
    tooltip: { background: colors.toast, border: colors.toast, text: colors.white, mutedText: colors.softWhite },
  };

  return (
    <View
      style={{ height: CHART_HEIGHT, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          tooltip
          interaction="tap"
          accessibilityLabel={description.join('. ')}
          data={bars}
          xKey="date"
          series={[{ yKey: 'collectedMinor', label: t('money.collected'), color: colors.progress }]}
          formatYLabel={formatMoney}
          yTickCount={4}
          barRadius={SPACING.xs}
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
        />
      )}
    </View>
  );
}
