import type { ProofQuery } from '@ronde/contract';
import type { Language } from '@ronde/rules';
import { writeTables } from '../../files/write-table';
import { defineTask } from '../../tasks/task';
import { writeProofPdf } from './pdf/document';
import { readProof, type Letterhead } from './proof';
import type { ProofScope } from './queries';
import { wordingOf } from './text';
import { proofTables } from './workbook';

interface ProofOrder {
  scope: ProofScope;
  letterhead: Letterhead;
  format: ProofQuery['format'];
  language: Language;
}

export const proofTask = defineTask('proof', async (db, order: ProofOrder) => {
  const { scope, letterhead, format, language } = order;
  const proof = await readProof(db, scope, letterhead);
  const words = wordingOf(language);
  return {
    name: [words.title, proof.building.name, proof.from, proof.to].join(' '),
    format,
    bytes: await (format === 'pdf'
      ? writeProofPdf(proof, words)
      : writeTables(proofTables(proof, words), format, language)),
  };
});
