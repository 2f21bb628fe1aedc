import { expect, test } from "vitest";
import { coverageInWords, timingInWords } from "./words";

test.each([
  ["999999999999", "Common, all year."],
  ["886310000378", "Common, November to March. Some are around October to April."],
  ["000660000600", "Common, April to May and in October."],
  ["430000000004", "Regular, December to January. Some are around December to February."],
  ["000000000330", "Uncommon, October to November."],
  ["000000000120", "Rare, October to November."],
  ["000000000000", "Not expected in any month."],
])("levels %s read as: %s", (levels, words) => {
  expect(timingInWords([...levels].map(Number))).toBe(words);
});

test("coverage names the main areas before the fringes", () => {
  expect(coverageInWords("1000000000022")).toBe("Much of the Gulf states and Mexico. Parts of Alaska.");
  expect(coverageInWords("0000000000000")).toBe("Few reports.");
});
