import { computeSsnKey } from '../../src/domain/identifiers/validateSsn';

const HEADER = 'Nom;Prénom;Date de naissance;NIR;Code caisse;Adresse;Téléphone';

/** Returns a UTF-8 list of rowCount valid and distinct patients. */
export function generatePatientCsv(rowCount: number): Uint8Array {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const ssnNumber = `2480369${String(index).padStart(6, '0')}`;
    const ssn = ssnNumber + computeSsnKey(ssnNumber);
    return `Lefèvre ${index};Hélène;14/03/1948;${ssn};016910000;${index} rue des Tilleuls, 69400 Gleizé;0612345678`;
  });
  return new TextEncoder().encode([HEADER, ...rows].join('\r\n'));
}
