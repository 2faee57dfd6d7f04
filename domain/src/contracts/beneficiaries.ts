import * as z from 'zod';
import {fullNameSchema} from './typed';
import {calendarDateSchema, idSchema, instantSchema} from './values';

export const relations = ['self', 'spouse', 'child', 'other'] as const;
export type Relation = (typeof relations)[number];

export const beneficiarySchema = z.object({
  id: idSchema,
  accountId: idSchema,
  fullName: z.string(),
  birthDate: calendarDateSchema,
  relation: z.enum(relations),
  /** Needs the bearer token, and changes with the photo. */
  photoUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type Beneficiary = z.infer<typeof beneficiarySchema>;

export const newBeneficiarySchema = z.object({
  fullName: fullNameSchema,
  birthDate: calendarDateSchema,
  relation: z.enum(relations),
});
export type NewBeneficiary = z.infer<typeof newBeneficiarySchema>;

export const beneficiaryChangeSchema = newBeneficiarySchema.partial();
export type BeneficiaryChange = z.infer<typeof beneficiaryChangeSchema>;

export const LARGEST_PHOTO_BYTES = 6_000_000;

/** A JPEG, PNG or WebP picture. */
export const photoUploadSchema = z.object({
  base64: z
    .string('required')
    .min(1, 'required')
    .max((LARGEST_PHOTO_BYTES / 3) * 4, 'too_long'),
});
export type PhotoUpload = z.infer<typeof photoUploadSchema>;
