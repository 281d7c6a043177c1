import { useState } from 'react';

import { hasValidCheckDigit } from '../../../server/contract/checkDigit';
import { drawBox, type Symbology } from './drawBox';

const SAMPLE_BOXES = {
  'CALMOREX (A)': '3400990000016',
  'ALLERZINE (B)': '3400990000030',
  'TUSSIVAL (C, to avoid)': '3400990000047',
  'ARTHRAVIS (A–D, shortage)': '3400990000061',
  'HEPATORA (withdrawn)': '3400990000092',
  'VEINORA (not rated)': '3400990000054',
};
const REAL_BOXES = { 'DOLIPRANE 1000 mg': '3400935955838' };
const FAILING_BOXES = {
  'Not in the database': '3400930000007',
  'Wrong check digit': '3400930000000',
  'Not a medicine': '4006381333931',
};

type Props = { isSampleData: boolean; onImageChange(imageUrl: string | null): void };

export const BoxPicker = ({ isSampleData, onImageChange }: Props) => {
  const [code, setCode] = useState('');
  const [symbology, setSymbology] = useState<Symbology>('DataMatrix');
  const boxes = Object.entries({ ...(isSampleData ? SAMPLE_BOXES : REAL_BOXES), ...FAILING_BOXES });

  const showBox = (newCode: string, newSymbology: Symbology) => {
    setCode(newCode);
    setSymbology(newSymbology);
    const isDrawable =
      /^\d{13}$/.test(newCode) && (newSymbology === 'DataMatrix' || hasValidCheckDigit(newCode));
    onImageChange(isDrawable ? drawBox(newCode, newSymbology) : null);
  };

  return (
    <>
      <h2>In front of the camera</h2>
      <label>
        Box
        <select value={code} onChange={event => showBox(event.target.value, symbology)}>
          <option value="">None</option>
          {boxes.map(([label, boxCode]) => (
            <option key={boxCode} value={boxCode}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Its 13-digit code
        <input value={code} onChange={event => showBox(event.target.value.trim(), symbology)} />
      </label>
      <label>
        Symbol
        <select
          value={symbology}
          onChange={event => showBox(code, event.target.value as Symbology)}
        >
          <option>DataMatrix</option>
          <option>EAN-13</option>
        </select>
      </label>
      <label>
        Or a photo
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) =>
            onImageChange(target.files?.[0] ? URL.createObjectURL(target.files[0]) : null)
          }
        />
      </label>
    </>
  );
};
