import type {Beneficiary} from '@douz/domain/contracts/beneficiaries';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {Draft} from '../../../models/draft';
import {editDraft} from '../../../store/wizard';

/** Opens the beneficiary form, and ticks the person that it adds. */
export function useAddPerson({beneficiaryIds}: Draft, family?: Beneficiary[]) {
  const navigation = useNavigation();
  const knownIds = useRef<string[]>(undefined);

  useEffect(() => {
    const known = knownIds.current;
    const added = known && family?.find(({id}) => !known.includes(id));
    if (added) {
      knownIds.current = undefined;
      editDraft({beneficiaryIds: [...beneficiaryIds, added.id]});
    }
  }, [family, beneficiaryIds]);

  return () => {
    knownIds.current = family?.map(({id}) => id);
    navigation.navigate('BeneficiaryForm', {});
  };
}
