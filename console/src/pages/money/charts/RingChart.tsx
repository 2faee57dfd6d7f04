import {Pie, PieChart} from 'recharts';
import {colourOf} from '../../../theme/colours';
import type {Series} from './series';
import {Swatch} from './Swatch';

interface Props {
  parts: readonly (Series & {value: number})[];
  write: (value: number) => string;
}

export function RingChart({parts, write}: Props) {
  const arcs = parts
    .filter(({value}) => value > 0)
    .map(({value, hue}) => ({value, fill: colourOf(hue)}));
  return (
    <div className="flex flex-wrap items-center justify-center gap-x-8 gap-y-4 [&_*]:outline-none">
      <PieChart width={168} height={168} accessibilityLayer={false}>
        <Pie
          data={arcs}
          dataKey="value"
          innerRadius="66%"
          outerRadius="100%"
          startAngle={90}
          endAngle={-270}
          paddingAngle={arcs.length > 1 ? 3 : 0}
          cornerRadius={6}
          stroke="none"
          rootTabIndex={-1}
          isAnimationActive={false}
        />
      </PieChart>
      <div className="flex max-w-sm flex-1 basis-52 flex-col gap-3">
        {parts.map(({label, hue, value}) => (
          <p key={label} className="flex justify-between gap-4">
            <Swatch label={label} hue={hue} />
            <span className="font-semibold">{write(value)}</span>
          </p>
        ))}
      </div>
    </div>
  );
}
