const FIRST_NAMES = (
  "ada aiko amara anders ben bruno camila chloe dario eli elif emma farah felix freya gabi hana " +
  "hugo ida imani ines ivan jade jonas kai kenji lara leo lina luca marco maya milo nadia nico " +
  "noor olive omar paula priya quinn rafa rosa sami sofia tess theo uma vera yuki zoe"
).split(" ");

const SUFFIXES = (
  "alvarez bakes berg builds castillo ceramics costa creates design draws dubois eats films " +
  "fischer goes hart hikes ito jpg keller kim lane larsen lens makes martin moreau novak okafor " +
  "outside paints park patel photo reads reyes rossi runs santos shoots silva studio tanaka " +
  "travels vale wanders weber"
).split(" ");

const SEPARATORS = [".", "_", ""];

const NAME_COUNT = FIRST_NAMES.length * SUFFIXES.length;

/**
 * Returns a different invented handle for each `index`. The two word lists have coprime lengths,
 * so every pair occurs once before a number is appended.
 */
export function createSampleHandle(index: number): string {
  const firstName = FIRST_NAMES[(index * 20) % FIRST_NAMES.length];
  const suffix = SUFFIXES[(index * 13) % SUFFIXES.length];
  const separator = SEPARATORS[(index % 7) % SEPARATORS.length];
  return `${firstName}${separator}${suffix}${Math.floor(index / NAME_COUNT) || ""}`;
}
