import { expect, test } from "vitest";
import { expectedInstead, standing } from "./advice";
import { rank } from "./ranking";

test("the standing names the leaders and counts the rest", () => {
  expect(standing(rank([]))).toEqual({
    count: "40 birds fit best",
    names: "Mallard, American Black Duck, Mottled Duck and 37 more",
  });
  expect(standing(rank([{ question: "bill", choice: "spoon" }])).names).toMatch(/^Northern Shoveler, then /);
});

test("a bird that misses an answer says what it would show", () => {
  const mallard = rank([{ question: "feet", choice: "gray" }]).find(({ id }) => id === "mallard")!;
  expect(expectedInstead(mallard)).toEqual(["Feet would be: orange"]);
});
