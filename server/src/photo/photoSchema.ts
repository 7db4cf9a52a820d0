import { LAB_FLAGS } from '@tildes/domain/lab/labFlag';
import { z } from 'zod';
import { describePostRoute, fileSchema } from '../http/describeRoute';

export const photoFieldSchema = z.object({ mode: z.enum(['general', 'lab', 'bill']) });

const fraction = z.number().min(0).max(1);

const boxSchema = z.object({ x: fraction, y: fraction, width: fraction, height: fraction }).meta({
  id: 'PhotoBox',
  description: 'Fractions of the uploaded image as displayed, from its top left corner.',
});

const lineSchema = z
  .object({
    src: z.string(),
    kk: z.string().describe('Cyrillic Kazakh.'),
    isUnverified: z.boolean().describe('The reading or the translation failed a check.'),
    box: boxSchema,
  })
  .meta({ id: 'PhotoLine' });

const rowFields = {
  kk: z.string().describe('The name in Cyrillic Kazakh.'),
  isMachineTranslated: z.boolean().describe('The glossary lacks the name.'),
  isUncertain: z.boolean().describe('A number could not be confirmed from the photo.'),
  box: boxSchema,
};

const labRowSchema = z
  .object({
    item: z.string().describe('The name as printed.'),
    value: z.string(),
    unit: z.string(),
    range: z.string(),
    flag: z.enum(LAB_FLAGS).nullable(),
    valueKk: z.string().nullable().describe('Kazakh for a value in words, such as 阴性.'),
    rangeKk: z.string().nullable().describe('Kazakh for a range that holds words.'),
    ...rowFields,
  })
  .meta({ id: 'LabRow' });

const billRowSchema = z
  .object({
    name: z.string().describe('The name as printed.'),
    qty: z.number().nullable(),
    amount: z.number().describe('Yuan.'),
    ...rowFields,
  })
  .meta({ id: 'BillRow' });

export const photoResponseSchema = z
  .object({
    lines: z.array(lineSchema).describe('Empty when the image holds no Chinese text.'),
    labRows: z.array(labRowSchema),
    billRows: z.array(billRowSchema),
    total: z.number().nullable().describe('Yuan: the printed total, else the sum of the rows.'),
    printedTotal: z.number().nullable(),
    isTotalUncertain: z.boolean().describe('The printed total could not be confirmed.'),
  })
  .meta({ id: 'PhotoResponse' });

export type PhotoMode = z.infer<typeof photoFieldSchema>['mode'];
export type PhotoBox = z.infer<typeof boxSchema>;
export type LabRow = z.infer<typeof labRowSchema>;
export type BillRow = z.infer<typeof billRowSchema>;
export type PhotoResponse = z.infer<typeof photoResponseSchema>;

export const photoRoute = describePostRoute({
  path: '/photo',
  summary: 'Read the Chinese text, lab report or bill in a JPEG, PNG or WebP image',
  mediaType: 'multipart/form-data',
  requestSchema: photoFieldSchema.extend({ image: fileSchema }),
  responseSchema: photoResponseSchema,
});
