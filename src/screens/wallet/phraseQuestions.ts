const QUESTION_COUNT = 3;
const OPTION_COUNT = 4;

export interface PhraseQuestion {
  /** Starts at 1. */
  position: number;
  expectedWord: string;
  options: string[];
}

function sampleItems<Item>(items: Item[], count: number): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .slice(0, count)
    .map(({ item }) => item);
}

/** The wrong options are other words of phrase, so only a copy in the right order answers them. */
export function createPhraseQuestions(phrase: string): PhraseQuestion[] {
  const words = phrase.split(' ');
  const questions = words.map((expectedWord, index) => {
    const otherWords = [...new Set(words)].filter(
      (word) => word !== expectedWord,
    );
    const options = [
      expectedWord,
      ...sampleItems(otherWords, OPTION_COUNT - 1),
    ].sort();
    return { position: index + 1, expectedWord, options };
  });
  return sampleItems(questions, QUESTION_COUNT).sort(
    (left, right) => left.position - right.position,
  );
}
