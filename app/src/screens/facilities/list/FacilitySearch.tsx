import {startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchBox} from '../../../components/Field/SearchBox';

/** It keeps its own text, so a letter shows at once and the list follows. */
export function FacilitySearch({onSearch}: {onSearch: (text: string) => void}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');

  return (
    <SearchBox
      label={t('facilities.search')}
      value={typed}
      onChangeText={text => {
        setTyped(text);
        startTransition(() => onSearch(text));
      }}
    />
  );
}
