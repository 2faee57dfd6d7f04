import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {SearchBox} from '../../../components/Field/SearchBox';
import {QueryView} from '../../../components/State/QueryView';
import {useEntrantSearch} from '../../../utils/hooks/gate';
import {EntrantList} from './EntrantList';
import type {Choosing} from './FaceRow';

/** The matches while something is typed, else its children, which no keystroke redraws. */
export function PeoplePanel({onChoose, children}: PropsWithChildren<Choosing>) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const search = useEntrantSearch(text);
  return (
    <Card title={t('gate.noCard')} className="min-h-0 !gap-3 !p-4">
      <SearchBox
        label={t('members.search.label')}
        value={text}
        onChange={setText}
        className="shrink-0"
      />
      <div className="relative -mx-2 flex min-h-0 flex-col gap-2 overflow-y-auto px-2">
        {search ? (
          <QueryView query={search}>
            {matches => <EntrantList {...matches} onChoose={onChoose} />}
          </QueryView>
        ) : (
          children
        )}
      </div>
    </Card>
  );
}
