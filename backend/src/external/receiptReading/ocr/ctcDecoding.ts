import { mean } from 'es-toolkit';

/** The recognizer's classes are the blank (index 0), each dictionary entry, and the space (the last index). */
export interface Alphabet {
  classCount: number;
  characters: { classIndex: number; character: string }[];
}

export interface RecognizedText {
  text: string;
  /** The mean probability of the characters, 0 to 1. */
  confidence: number;
}

// The model was trained mostly on Chinese, which has no spaces, so it underrates them.
const MIN_SPACE_PROBABILITY = 0.05;

/** Keeps only ASCII and its full-width forms, so that a smudge is never read as a Chinese character. */
export function createAlphabet(dictionary: string[]): Alphabet {
  const characters = dictionary
    .map((entry, index) => ({ classIndex: index + 1, character: entry.normalize('NFKC') }))
    .filter(({ character }) => /^[!-~]$/.test(character));
  return { classCount: dictionary.length + 2, characters };
}

/** The blank is the empty string. */
function findLikeliestCharacter(step: Float32Array, alphabet: Alphabet): { character: string; probability: number } {
  let likeliest = { character: '', probability: step[0] ?? 0 };
  for (const { classIndex, character } of alphabet.characters) {
    const probability = step[classIndex] ?? 0;
    if (probability > likeliest.probability) likeliest = { character, probability };
  }
  return likeliest;
}

/**
 * Greedy connectionist temporal classification (CTC) decoding. `probabilities` holds one distribution over the
 * classes for each narrow slice (step) of the text, left to right. A character may span several steps, so repeats
 * collapse into one unless a blank separates them.
 */
export function decodeText(probabilities: Float32Array, alphabet: Alphabet): RecognizedText {
  const characterProbabilities: number[] = [];
  let text = '';
  let previousCharacter = '';

  for (let offset = 0; offset < probabilities.length; offset += alphabet.classCount) {
    const step = probabilities.subarray(offset, offset + alphabet.classCount);
    const { character, probability } = findLikeliestCharacter(step, alphabet);
    const isSpace = (step.at(-1) ?? 0) > (character === '' ? MIN_SPACE_PROBABILITY : probability);
    if (isSpace) {
      text += ' ';
    } else if (character !== '' && character !== previousCharacter) {
      text += character;
      characterProbabilities.push(probability);
    }
    previousCharacter = isSpace ? ' ' : character;
  }

  const confidence = characterProbabilities.length > 0 ? mean(characterProbabilities) : 0;
  return { text: text.replace(/ +/g, ' ').trim(), confidence };
}
