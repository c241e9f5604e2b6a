import { meanBy } from 'es-toolkit';
import type { RecognizedText } from '../textLine';

/** The recognizer's classes are the blank (index 0), each dictionary entry, and the space (the last index). */
export interface Alphabet {
  classCount: number;
  characters: { classIndex: number; character: string }[];
}

interface Prediction {
  /** Empty for the blank and the space. */
  character: string;
  probability: number;
}

interface DecodedCharacter extends Prediction {
  /** The distance from the previous character. */
  stepCount: number;
  /** The highest probability of a space since the previous character. */
  spaceProbability: number;
}

const MIN_SPACE_SCORE = 0.3;
const SPACE_DISTANCE_EXPONENT = 10;

/** Keeps only ASCII and its full-width forms, so that a smudge is never read as a Chinese character. */
export function createAlphabet(dictionary: string[]): Alphabet {
  const characters = dictionary
    .map((entry, index) => ({ classIndex: index + 1, character: entry.normalize('NFKC') }))
    .filter(({ character }) => /^[!-~]$/.test(character));
  return { classCount: dictionary.length + 2, characters };
}

function predictCharacter(step: Float32Array, alphabet: Alphabet): Prediction {
  let likeliest = { character: '', probability: Math.max(step[0] ?? 0, step.at(-1) ?? 0) };
  for (const { classIndex, character } of alphabet.characters) {
    const probability = step[classIndex] ?? 0;
    if (probability > likeliest.probability) likeliest = { character, probability };
  }
  return likeliest;
}

/** A character may span several steps, so repeats collapse into one unless a blank separates them. */
function decodeCharacters(probabilities: Float32Array, alphabet: Alphabet): DecodedCharacter[] {
  const characters: DecodedCharacter[] = [];
  let previousCharacter = '';
  let gap = { stepCount: 0, spaceProbability: 0 };

  for (let offset = 0; offset < probabilities.length; offset += alphabet.classCount) {
    const step = probabilities.subarray(offset, offset + alphabet.classCount);
    const { character, probability } = predictCharacter(step, alphabet);
    const lastDecoded = characters.at(-1);
    gap = { stepCount: gap.stepCount + 1, spaceProbability: Math.max(gap.spaceProbability, step.at(-1) ?? 0) };

    if (character !== '' && character !== previousCharacter) {
      characters.push({ character, probability, ...gap });
      gap = { stepCount: 0, spaceProbability: 0 };
    } else if (character !== '' && lastDecoded) {
      lastDecoded.probability = Math.max(lastDecoded.probability, probability);
    }
    previousCharacter = character;
  }
  return characters;
}

/** The model was trained mostly on Chinese and underrates spaces, so a wide gap raises their probability. */
function joinCharacters(characters: DecodedCharacter[]): string {
  const meanStepCount = meanBy(characters.slice(1), ({ stepCount }) => stepCount);
  const startsWord = ({ spaceProbability, stepCount }: DecodedCharacter): boolean =>
    spaceProbability * Math.max(stepCount / meanStepCount, 1) ** SPACE_DISTANCE_EXPONENT > MIN_SPACE_SCORE;
  return characters
    .map((decoded) => (startsWord(decoded) ? ' ' : '') + decoded.character)
    .join('')
    .trim();
}

/**
 * Greedy connectionist temporal classification (CTC) decoding. `probabilities` holds one distribution over the
 * classes for each narrow slice (step) of the image, from left to right.
 */
export function decodeText(probabilities: Float32Array, alphabet: Alphabet): RecognizedText {
  const characters = decodeCharacters(probabilities, alphabet);
  const digits = characters.filter(({ character }) => /\d/.test(character));
  return {
    text: joinCharacters(characters),
    confidence: characters.length > 0 ? meanBy(characters, ({ probability }) => probability) : 0,
    digitConfidence: Math.min(1, ...digits.map(({ probability }) => probability)),
  };
}
