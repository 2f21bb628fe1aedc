/** How often a bird is reported in one cell of a grid: 0 seldom or never, 1 some, 2 common. */
export type Band = 0 | 1 | 2;

const RUN_LENGTHS = [...Array.from({ length: 24 }, (_, index) => index + 1), 32, 48, 64, 128, 256, 512];
/** Printable ASCII without the characters that JSON escapes. */
const LETTERS = Array.from({ length: 91 }, (_, index) => String.fromCharCode(35 + index))
  .join("")
  .replace("\\", "");

/** Writes a grid row by row, one letter for each run of equal cells. */
export function packBands(bands: ArrayLike<number>): string {
  let packed = "";
  for (let start = 0; start < bands.length;) {
    const band = bands[start]!;
    let run = 1;
    while (bands[start + run] === band) run += 1;
    const step = RUN_LENGTHS.filter((length) => length <= run).length - 1;
    packed += LETTERS[band * RUN_LENGTHS.length + step];
    start += RUN_LENGTHS[step]!;
  }
  return packed;
}

export function unpackBands(packed: string): Band[] {
  return [...packed].flatMap((letter) => {
    const code = LETTERS.indexOf(letter);
    return Array<Band>(RUN_LENGTHS[code % RUN_LENGTHS.length]!).fill(Math.floor(code / RUN_LENGTHS.length) as Band);
  });
}
