import {languages} from '@douz/domain/contracts/values';
import {languageNames} from '@douz/domain/format/language';

export const languageOptions = languages.map(value => ({
  value,
  label: languageNames[value],
}));
