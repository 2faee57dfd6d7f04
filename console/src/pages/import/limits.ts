import {LARGEST_IMPORT_BYTES} from '@douz/domain/contracts/imports';

export const MEGABYTES = LARGEST_IMPORT_BYTES / 1_000_000;
