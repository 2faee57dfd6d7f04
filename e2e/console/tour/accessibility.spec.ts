import {expectAccessible} from '../../harness/axe';
import {tourIn} from './tour';

tourIn({language: 'en', theme: 'light'}, expectAccessible);
tourIn({language: 'fr', theme: 'dark'}, expectAccessible);
tourIn({language: 'ar', theme: 'light'}, expectAccessible);
