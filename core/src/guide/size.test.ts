import { expect, it } from "vitest";
import { lengthText, sizeAgainstMallard, weightText } from "./size";

const plain = (text: string): string => text.replace(/\u00a0/g, " ");

it("gives centimeters with inches beside them", () => {
  expect(plain(lengthText([50, 65]))).toBe("50–65 cm · 20–26 in");
  expect(plain(lengthText([84, 85]))).toBe("84–85 cm · 33 in");
});

it("weighs small birds in grams and big ones in kilograms", () => {
  expect(plain(weightText([140, 500]))).toBe("140–500 g · 0.3–1.1 lb");
  expect(plain(weightText([1000, 1300]))).toBe("1.0–1.3 kg · 2.2–2.9 lb");
});

it("compares a bird with a mallard", () => {
  expect(sizeAgainstMallard("green-winged-teal")).toBe("Much smaller than a mallard.");
  expect(sizeAgainstMallard("american-black-duck")).toBe("About as heavy as a mallard.");
  expect(sizeAgainstMallard("trumpeter-swan")).toBe("Much bigger than a mallard.");
});
