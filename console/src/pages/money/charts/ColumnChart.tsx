import {directionOf} from '@douz/domain/format/language';
import {
  Bar,
  BarChart,
  BarStack,
  CartesianGrid,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import {useFormat} from '../../../i18n/useFormat';
import {useLanguage} from '../../../i18n/useLanguage';
import {colourOf} from '../../../theme/colours';
import type {Series} from './series';
import {Swatch} from './Swatch';

const AXIS = {
  axisLine: false,
  tickLine: false,
  tick: {fill: colourOf('ink-hint'), fontSize: 12},
};
const TIP = {
  border: `1px solid ${colourOf('hairline')}`,
  borderRadius: 16,
  padding: 12,
  backgroundColor: colourOf('raised'),
};
const TIP_LINE = {color: colourOf('ink-soft'), paddingBottom: 0};

interface Props<Row> {
  rows: Row[];
  nameOf: (row: Row) => string;
  /** Stacked, the first at the foot. */
  series: readonly (Series & {figureOf: (row: Row) => number})[];
  write: (value: number) => string;
}

export function ColumnChart<Row>({rows, nameOf, series, write}: Props<Row>) {
  const {number} = useFormat();
  const direction = directionOf(useLanguage());
  const isRtl = direction === 'rtl';
  return (
    <div className="flex flex-col gap-3">
      {/* Recharts lays out from the left, so Arabic gets reversed axes instead. */}
      <div
        dir="ltr"
        className="[&_*]:outline-none [&_text]:[unicode-bidi:plaintext]">
        <BarChart
          responsive
          width="100%"
          height={280}
          data={rows}
          stackOffset="sign"
          barCategoryGap="18%"
          accessibilityLayer={false}>
          <CartesianGrid
            vertical={false}
            stroke={colourOf('hairline')}
            strokeDasharray="4 4"
          />
          <XAxis
            {...AXIS}
            dataKey={nameOf}
            reversed={isRtl}
            minTickGap={24}
            tickMargin={8}
          />
          <YAxis
            {...AXIS}
            width="auto"
            orientation={isRtl ? 'right' : 'left'}
            allowDecimals={false}
            niceTicks="snap125"
            tickFormatter={value => number(value)}
          />
          <Tooltip
            isAnimationActive={false}
            cursor={{fill: colourOf('quiet'), stroke: 'none'}}
            contentStyle={{...TIP, direction}}
            itemStyle={TIP_LINE}
            separator=" · "
            formatter={value => write(Number(value))}
          />
          <BarStack radius={6}>
            {series.map(({label, hue, figureOf}) => (
              <Bar
                key={label}
                name={label}
                dataKey={figureOf}
                fill={colourOf(hue)}
                maxBarSize={40}
                isAnimationActive={false}
              />
            ))}
          </BarStack>
        </BarChart>
      </div>
      {series.length > 1 && (
        <div className="flex flex-wrap justify-center gap-x-5 gap-y-1 text-small text-ink-soft">
          {series.map(({label, hue}) => (
            <Swatch key={label} label={label} hue={hue} />
          ))}
        </div>
      )}
    </div>
  );
}
