import type { TariffAct } from '../../api/schema';
import { splitSearchWords } from '../searchText';

export interface IndexedAct {
  act: TariffAct;
  words: string[];
}

/** Indexes acts by both labels, their synonyms and their scoring, such as AMI 4. */
export function indexActs(acts: TariffAct[]): IndexedAct[] {
  return acts.map(act => ({
    act,
    words: splitSearchWords(
      [
        act.label.fr,
        act.label.en,
        ...act.synonyms,
        act.letterKey,
        act.coefficient,
      ].join(' '),
    ),
  }));
}

// A plural in the query also finds the singular.
function matchesWord(queryWord: string, word: string): boolean {
  return word.startsWith(queryWord) || queryWord === `${word}s`;
}

/** Returns the acts that match every word of query: whole-word matches first, then in the order of index. */
export function searchActs(index: IndexedAct[], query: string): TariffAct[] {
  const queryWords = splitSearchWords(query);
  const countWholeWords = ({ words }: IndexedAct): number =>
    queryWords.filter(queryWord => words.includes(queryWord)).length;
  return index
    .filter(({ words }) =>
      queryWords.every(queryWord =>
        words.some(word => matchesWord(queryWord, word)),
      ),
    )
    .sort((left, right) => countWholeWords(right) - countWholeWords(left))
    .map(({ act }) => act);
}

/** Orders acts: the nurse's most used, then those common in any practice, then the rest. */
export function sortActsByUse(
  acts: TariffAct[],
  mostUsedCodes: string[],
): TariffAct[] {
  const usedActs = mostUsedCodes.flatMap(
    code => acts.find(act => act.code === code) ?? [],
  );
  return [
    ...new Set([...usedActs, ...acts.filter(act => act.isCommon), ...acts]),
  ];
}
