import type { LabelledDocument } from '../scoreDocuments';
import { BILL_LAYOUTS } from './billLayouts';
import { generateBill } from './generateBill';
import { generateLabReport } from './generateLabReport';
import { LAB_LAYOUTS } from './labLayouts';
import { photographSheet } from './photographSheet';
import { Random } from './random';

export const LAYOUT_NAMES = [...Object.keys(LAB_LAYOUTS), ...Object.keys(BILL_LAYOUTS)];

/** Renders a photo of a document with an invented patient. It needs the Noto CJK fonts. */
export async function generateDocument(
  layoutName: string,
  seed: number,
): Promise<LabelledDocument> {
  const random = new Random(`${layoutName}-${seed}`);
  const mode = layoutName in LAB_LAYOUTS ? 'lab' : 'bill';
  const { sheet, ...labels } =
    mode === 'lab'
      ? generateLabReport(LAB_LAYOUTS[layoutName], random)
      : generateBill(BILL_LAYOUTS[layoutName], random);
  return { ...labels, mode, image: await photographSheet(sheet, random) };
}
