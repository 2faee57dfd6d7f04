import {parsed} from '@douz/domain/client/answers';
import {
  activitySchema,
  facilityOfferSchema,
  facilitySchema,
  promotionSchema,
} from '@douz/domain/contracts/catalogue';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const catalogueService = (http: AxiosInstance) => ({
  activities: () =>
    parsed(activitySchema.array(), http.get(paths.catalogue.activities)),
  facilities: () =>
    parsed(facilitySchema.array(), http.get(paths.catalogue.facilities)),
  facility: (id: string) =>
    parsed(facilityOfferSchema, http.get(paths.catalogue.facility(id))),
  promotions: () =>
    parsed(promotionSchema.array(), http.get(paths.catalogue.promotions)),
});
