import {Surface} from '../Surface/Surface';
import {Text} from '../Text/Text';
import {FactList, type Facts} from './FactList';

export function FactsCard({title, ...facts}: Facts & {title?: string}) {
  return (
    <Surface>
      {title !== undefined && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      <FactList {...facts} />
    </Surface>
  );
}
